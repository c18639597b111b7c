import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { StackHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { colors, spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useStores } from '@/hooks/useStores';
import type { MeasurementDay } from '@/lib/measurements/types';
import { loadBoundaryDays } from '@/store/measurements';
import { shareComparison } from '@/store/photos';

import { ComparisonPhotos } from './ComparisonPhotos';
import { ComparisonTable } from './ComparisonTable';
import { DayPicker } from './DayPicker';

function Comparison({
  firstDay,
  latestDay,
}: {
  firstDay: MeasurementDay;
  latestDay: MeasurementDay;
}): ReactElement {
  const { t } = useLocalization();
  const stores = useStores();
  const { runAction, isRunning } = useAction();
  const [beforeDay, setBeforeDay] = useState(firstDay);
  const [afterDay, setAfterDay] = useState(latestDay);
  const sharedView = useRef<View>(null);
  const hasPhotos = beforeDay.photoFileNames.length + afterDay.photoFileNames.length > 0;

  function shareImage(): void {
    const view = sharedView.current;
    if (view) runAction(() => shareComparison(stores, view));
  }

  const shareButton = (
    <IconButton icon="share" label={t('comparison.share')} isDisabled={isRunning} onPress={shareImage} />
  );
  return (
    <Screen header={<StackHeader title={t('comparison.title')} action={shareButton} />}>
      <Row gap="md" align="stretch">
        <Column fills>
          <DayPicker label={t('comparison.before')} day={beforeDay} onChange={setBeforeDay} />
        </Column>
        <Column fills>
          <DayPicker label={t('comparison.after')} day={afterDay} onChange={setAfterDay} />
        </Column>
      </Row>
      <View ref={sharedView} collapsable={false} style={styles.sharedView}>
        {hasPhotos && (
          <Row gap="md" align="flex-start">
            <Column fills>
              <ComparisonPhotos key={beforeDay.id} day={beforeDay} />
            </Column>
            <Column fills>
              <ComparisonPhotos key={afterDay.id} day={afterDay} />
            </Column>
          </Row>
        )}
        <ComparisonTable beforeDay={beforeDay} afterDay={afterDay} />
        <Row justify="center" style={styles.signature}>
          <Logo size={16} />
          <AppText variant="label">Roundbook</AppText>
        </Row>
      </View>
    </Screen>
  );
}

export function ComparisonScreen(): ReactElement {
  const { t } = useLocalization();
  const query = useQuery([], loadBoundaryDays);
  return (
    <QueryView
      query={query}
      renderFrame={(state) => <Screen header={<StackHeader title={t('comparison.title')} />}>{state}</Screen>}
    >
      {(days) => {
        const [firstDay] = days;
        const latestDay = days.at(-1);
        // The Compare button appears only when there are two days.
        return firstDay && latestDay && <Comparison firstDay={firstDay} latestDay={latestDay} />;
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  // The padding and the background are the margin of the shared image.
  sharedView: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
  signature: { marginTop: spacing.md },
});
