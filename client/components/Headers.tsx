import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { minHeights, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface TabHeaderProps {
  /** Text, or an element such as the wordmark. */
  title: string | ReactElement;
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps): ReactElement {
  return (
    <Row wraps justify="space-between" style={styles.header}>
      {typeof title === 'string' ? (
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      ) : (
        title
      )}
      {action}
    </Row>
  );
}

interface StackHeaderProps {
  title: string;
  /** A form has Close; any other pushed screen has Back. */
  exit?: 'back' | 'close';
  /** One `IconButton`. */
  action?: ReactNode;
}

export function StackHeader({ title, exit = 'back', action }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={exit === 'back' ? 'chevron-left' : 'x'}
        label={t(`common.${exit}`)}
        onPress={() => navigation.goBack()}
      />
      <AppText variant="subheading" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    alignContent: 'center',
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  action: { minWidth: minHeights.touchTarget },
});
