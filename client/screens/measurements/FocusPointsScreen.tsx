import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/hooks/useStores';
import type { MainTabParamList, RootScreenProps } from '@/navigation/routes';

import { FitTestList } from '../fitTests/FitTestList';
import { MeasurementList } from './MeasurementList';

const SECTIONS = ['measurements', 'fitTests'] as const;

type FocusPointsScreenProps = CompositeScreenProps<
  BottomTabScreenProps<MainTabParamList, 'FocusPoints'>,
  RootScreenProps<'Main'>
>;

export function FocusPointsScreen({ navigation, route }: FocusPointsScreenProps): ReactElement {
  const { t } = useLocalization();
  const section = route.params?.section ?? 'measurements';
  const addButton = (
    <IconButton
      variant="primary"
      icon="plus"
      label={t(`focusPoints.add.${section}`)}
      onPress={() => navigation.navigate(section === 'measurements' ? 'MeasurementEntry' : 'FitTestEntry')}
    />
  );
  return (
    <Screen header={<TabHeader title={t('focusPoints.title')} action={addButton} />} isScrollable={false}>
      <View style={styles.sections}>
        <SegmentedControl
          label={t('focusPoints.title')}
          options={SECTIONS.map((value) => ({ value, label: t(`focusPoints.sections.${value}`) }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'measurements' ? <MeasurementList /> : <FitTestList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
