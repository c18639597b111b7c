import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { TableRow } from '@/components/TableRow';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/hooks/useStores';
import { SUMMARY_ITEMS, type NotebookSummary } from '@/lib/backup/notebook';

interface SummaryTableProps {
  title: string;
  columns: readonly { title: string; summary: NotebookSummary }[];
}

/** The record counts of one notebook, or of several side by side. */
export function SummaryTable({ title, columns }: SummaryTableProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Card style={styles.card}>
      <Column>
        <TableRow variant="header" label={title} values={columns.map((column) => column.title)} />
        {SUMMARY_ITEMS.map((item) => (
          <TableRow
            key={item}
            label={t(`backup.items.${item}`)}
            values={columns.map(({ summary }) => String(summary.counts[item]))}
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
