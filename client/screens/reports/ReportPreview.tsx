import { memo, type ReactElement } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { useContentStyle } from '@/components/Screen';
import { colors, radii, spacing } from '@/constants/theme';
import type { Report } from '@/lib/reports/model';
import { countPreviewItems, getPreviewItem, type PreviewItem } from '@/lib/reports/previewItems';

import { PreviewSection } from './PreviewSection';
import { PreviewTableRow } from './PreviewTable';

/** About one screen of a report. */
const INITIAL_ITEM_COUNT = 12;

function renderContent(item: PreviewItem): ReactElement {
  switch (item.type) {
    case 'header':
      return (
        <Column>
          <AppText variant="heading" role="heading">
            {item.report.title}
          </AppText>
          <AppText color="textSecondary">{item.report.summary}</AppText>
        </Column>
      );
    case 'section':
      return <PreviewSection section={item.section} />;
    case 'tableRow':
      return <PreviewTableRow section={item.section} rowIndex={item.rowIndex} />;
  }
}

/** One slice of the card that the whole report appears to be. */
const PreviewSlice = memo(function PreviewSlice({
  report,
  index,
}: {
  report: Report;
  index: number;
}): ReactElement {
  const isLast = index === countPreviewItems(report) - 1;
  return (
    <View style={[styles.slice, index === 0 && styles.first, isLast && styles.last]}>
      {renderContent(getPreviewItem(report, index))}
    </View>
  );
});

interface ReportPreviewProps {
  report: Report | null;
  header: ReactElement;
  /** Shown below `header` when `report` is null. */
  placeholder: ReactElement;
}

export function ReportPreview({ report, header, placeholder }: ReportPreviewProps): ReactElement {
  const contentStyle = useContentStyle();
  return (
    <VirtualizedList<number>
      data={report}
      getItemCount={() => (report ? countPreviewItems(report) : 0)}
      getItem={(_, index) => index}
      keyExtractor={(index) => `${report?.kind}/${index}`}
      renderItem={({ index }) => report && <PreviewSlice report={report} index={index} />}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
