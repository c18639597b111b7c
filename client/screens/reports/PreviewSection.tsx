import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DayGrid } from '@/components/DayGrid';
import { Column, Row } from '@/components/Layout';
import { StatRow } from '@/components/StatRow';
import { TimeChart } from '@/components/TimeChart';
import { colors, radii, spacing } from '@/constants/theme';
import type { Bar, ReportPhoto, ReportSection, Statistic } from '@/lib/reports/model';

import { Photo, PHOTO_ASPECT_RATIO } from '../measurements/Photo';
import { PreviewTableHeader } from './PreviewTable';

function BarRow({ label, text, fraction, color }: Bar): ReactElement {
  return (
    <Column accessible gap="xs">
      <Row justify="space-between">
        <AppText>{label}</AppText>
        <AppText variant="number" style={styles.barValue}>
          {text}
        </AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: color }]} />
      </View>
    </Column>
  );
}

function PhotoGrid({ photos }: { photos: ReportPhoto[] }): ReactElement {
  return (
    <Row wraps gap="none" align="flex-start" style={styles.photoGrid}>
      {photos.map(({ fileName, label }) => (
        <Column key={fileName} gap="xs" style={styles.photoCell}>
          <Photo fileName={fileName} variant="thumbnail" style={styles.photo} />
          <AppText variant="caption">{label}</AppText>
        </Column>
      ))}
    </Row>
  );
}

/** The figures stand in pairs, unless there are exactly three. */
function renderStatistics(statistics: Statistic[]): ReactElement | null {
  if (statistics.length === 0) return null;
  return <StatRow stats={statistics} columnCount={statistics.length === 3 ? 3 : 2} />;
}

function renderBody(section: ReportSection): ReactElement | ReactElement[] | null {
  switch (section.type) {
    case 'statistics':
      return renderStatistics(section.statistics);
    case 'table':
      return <PreviewTableHeader columns={section.columns} />;
    case 'chart':
      return (
        <TimeChart {...section.series} summary={section.description} describePoint={section.describePoint} />
      );
    case 'dayGrid':
      return <DayGrid states={section.states} summary={section.caption} />;
    case 'calendar':
      return (
        <DayGrid states={section.days.map(({ checkbox }) => checkbox.state)} summary={section.caption} />
      );
    case 'bars':
      return section.bars.map((bar) => <BarRow key={bar.label} {...bar} />);
    case 'photos':
      return <PhotoGrid photos={section.photos} />;
  }
}

/** A table's rows and caption are list items of their own, so this draws only its title and header. */
export function PreviewSection({ section }: { section: ReportSection }): ReactElement {
  const isTable = section.type === 'table';
  const hasTitle = section.type !== 'statistics';
  return (
    <Column gap={isTable ? 'none' : 'sm'} style={hasTitle ? styles.titled : styles.untitled}>
      {hasTitle && (
        <AppText variant="label" role="heading">
          {section.title}
        </AppText>
      )}
      {renderBody(section)}
      {!isTable && section.caption && <AppText variant="caption">{section.caption}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  titled: { paddingTop: spacing.xl },
  untitled: { paddingTop: spacing.lg },
  barValue: { fontSize: 15 },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.inset },
  bar: { height: '100%', borderRadius: radii.pill },
  photoGrid: { marginHorizontal: -spacing.xs, rowGap: spacing.sm },
  photoCell: { width: '25%', paddingHorizontal: spacing.xs },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO },
});
