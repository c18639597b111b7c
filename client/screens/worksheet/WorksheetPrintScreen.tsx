import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { StackHeader } from '@/components/Headers';
import { Column, Row } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization } from '@/hooks/useStores';
import type { TableSection } from '@/lib/reports/model';
import type { RootScreenProps } from '@/navigation/routes';
import { ReportActions } from '@/screens/reports/ReportActions';
import type { Stores } from '@/store/stores';
import { loadWorksheetReport } from '@/store/worksheetReport';

import { PageHeading } from './PageHeading';

/** Three results do not fit beside a name at phone width, so they go below it. */
function TablePreview({ table: { columns, rowCount, getRow } }: { table: TableSection }): ReactElement {
  const dateLabels = columns.filter(({ type }) => type === 'number').map(({ label }) => label);
  return (
    <RowGroup>
      {dateLabels.length > 0 && (
        <Row style={styles.row}>
          {dateLabels.map((label, index) => (
            <AppText key={index} variant="label" style={styles.cell}>
              {label}
            </AppText>
          ))}
        </Row>
      )}
      {Array.from({ length: rowCount }, (_, rowIndex) => {
        const [name, ...results] = getRow(rowIndex).cells;
        return (
          <Column key={rowIndex} accessible style={styles.row}>
            <AppText variant="bodyStrong">{name}</AppText>
            <Row align="flex-start">
              {results.map((result, index) => (
                <AppText key={index} color="textSecondary" style={styles.cell}>
                  {result}
                </AppText>
              ))}
            </Row>
          </Column>
        );
      })}
    </RowGroup>
  );
}

export function WorksheetPrintScreen({ route }: RootScreenProps<'WorksheetPrint'>): ReactElement {
  const { t } = useLocalization();
  const { workoutName } = route.params;
  const query = useQuery(
    ['worksheets'],
    useCallback((stores: Stores) => loadWorksheetReport(stores, workoutName), [workoutName]),
  );
  return (
    <Screen
      header={<StackHeader title={t('worksheet.report.open')} />}
      footer={query.status === 'ready' && <ReportActions getReport={async () => query.data} />}
    >
      <QueryView query={query}>
        {({ title, sections: [table] }) => (
          <>
            <PageHeading title={title} caption={t('worksheet.report.description')} />
            {table?.type === 'table' && <TablePreview table={table} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  cell: { flex: 1 },
});
