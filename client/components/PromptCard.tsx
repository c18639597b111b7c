import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ListRow } from './ListRow';

interface PromptCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
  onDismiss: () => void;
}

/** A suggestion on Profile that the user can follow or dismiss. */
export function PromptCard({ onDismiss, ...rowProps }: PromptCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row gap="none" style={styles.row}>
        <Column fills>
          <ListRow {...rowProps} tone="accent" trailing={null} />
        </Column>
        <IconButton
          variant="plain"
          icon="x"
          label={t('common.dismiss', { title: rowProps.title })}
          onPress={onDismiss}
        />
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs, paddingVertical: 2 },
});
