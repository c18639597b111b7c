import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { StackHeader } from '@/components/Headers';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen, useContentStyle } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useStores } from '@/hooks/useStores';
import { getDatePart, getTimePart, toLocalDateTime } from '@/lib/dates/localDates';
import { joinDetails } from '@/lib/program/names';
import type { ExportKind, ExportRecord } from '@/lib/reports/types';
import { deleteExport, getExportFiles, loadExports } from '@/store/exports';
import { printReportFiles } from '@/store/reportSharing';

import { useIsProlonged } from './useIsProlonged';
import { useShareMenu } from './useShareMenu';
import { WorkProgress } from './WorkProgress';

const KIND_ICONS: Record<ExportKind, IconName> = {
  fitness: 'target',
  weight: 'trending-down',
  workouts: 'calendar',
  journey: 'award',
  worksheet: 'clipboard',
};

function ExportRow({ record, onPress }: { record: ExportRecord; onPress: () => void }): ReactElement {
  const { t, dates } = useLocalization();
  const createdAt = toLocalDateTime(new Date(record.createdAt));
  const time = joinDetails([
    dates.formatRelativeDate(getDatePart(createdAt)),
    dates.formatTime(getTimePart(createdAt)),
  ]);
  return (
    <ListRow
      icon={KIND_ICONS[record.kind]}
      title={t(`reports.titles.${record.kind}`)}
      subtitle={`${record.summary}\n${time}`}
      trailing={<Icon name="more-horizontal" size={20} color="textSecondary" />}
      onPress={onPress}
    />
  );
}

function NoExports(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <EmptyState illustration="document" title={t('exports.emptyTitle')} message={t('exports.emptyMessage')}>
      <Button label={t('exports.emptyAction')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

export function ExportsScreen(): ReactElement {
  const stores = useStores();
  const { t } = useLocalization();
  const { askConfirmation, showToast } = useFeedback();
  const { runAction, isRunning } = useAction();
  const deletion = useAction();
  const showShareMenu = useShareMenu(runAction);
  const showsProgress = useIsProlonged(isRunning);
  const contentStyle = useContentStyle({ hasFooter: showsProgress });
  const query = useQuery(['exports'], loadExports);

  async function confirmAndDelete(record: ExportRecord): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('exports.deleteTitle'),
      message: t('exports.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteExport(stores, record);
    showToast({ message: t('exports.deleted') });
  }

  function showActions(record: ExportRecord): void {
    const files = getExportFiles(record);
    showShareMenu({
      title: t(`reports.titles.${record.kind}`),
      subtitle: record.baseName,
      files,
      extraItems: [
        {
          label: t('reports.actions.print'),
          icon: 'printer',
          onPress: () => runAction(() => printReportFiles(stores, files)),
        },
        {
          label: t('common.delete'),
          icon: 'trash-2',
          isDestructive: true,
          onPress: () => deletion.runAction(() => confirmAndDelete(record)),
        },
      ],
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('exports.title')} />}
      footer={showsProgress && <WorkProgress fraction={null} />}
    >
      <QueryView query={query}>
        {(records) => (
          <FlatList
            data={records}
            windowSize={5}
            contentContainerStyle={contentStyle}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === records.length - 1}>
                <ExportRow record={item} onPress={() => showActions(item)} />
              </CardSegment>
            )}
            ListHeaderComponent={
              records.length > 0 ? (
                <AppText variant="caption" style={styles.description}>
                  {t('exports.description')}
                </AppText>
              ) : null
            }
            ListEmptyComponent={NoExports}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
