import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Divider, Row } from '@/components/Layout';
import { StateIcon } from '@/components/StateIcon';
import { TableRow } from '@/components/TableRow';
import { spacing } from '@/constants/theme';
import type { Checkbox, TableColumn, TableSection } from '@/lib/reports/model';

/** The non-breaking space keeps the dot from starting a line. */
const DETAIL_SEPARATOR = '\u00A0· ';

interface RowTexts {
  label: string;
  values: string[];
  details: string;
  note: string;
}

/** Non-breaking spaces keep a label on one line with its value. */
function formatLabeledDetail(label: string, text: string): string {
  return `${label}: ${text}`.replaceAll(' ', '\u00A0').replaceAll('\n', ', ');
}

/** A phone has room for a few columns. The details and the note go below them. */
function splitCells(columns: readonly TableColumn[], cells: readonly string[]): RowTexts {
  const allCells = columns.map((column, index) => ({ ...column, text: cells[index] ?? '' }));
  const [label = '', ...values] = allCells.filter(({ detail }) => !detail).map(({ text }) => text);
  const details = allCells.filter(({ detail, type, text }) => detail && type !== 'note' && text !== '');
  return {
    label,
    values,
    details: details
      .map((cell) => (cell.detail === 'labeled' ? formatLabeledDetail(cell.label, cell.text) : cell.text))
      .join(DETAIL_SEPARATOR),
    note: allCells.find(({ type }) => type === 'note')?.text ?? '',
  };
}

export function PreviewTableHeader({ columns }: { columns: TableColumn[] }): ReactElement | null {
  const { label, values } = splitCells(
    columns,
    columns.map((column) => column.label),
  );
  return values.length > 0 ? <TableRow variant="header" label={label} values={values} /> : null;
}

function RowDetails({ details, note }: RowTexts): ReactElement {
  return (
    <>
      {details !== '' && <AppText variant="caption">{details}</AppText>}
      {note !== '' && (
        <AppText variant="caption" color="text">
          {note}
        </AppText>
      )}
    </>
  );
}

function CheckboxRow({ checkbox, texts }: { checkbox: Checkbox; texts: RowTexts }): ReactElement {
  return (
    <>
      <Divider />
      <Row gap="md" align="flex-start" style={styles.checkboxRow}>
        <View accessible role="img" aria-label={checkbox.label}>
          <StateIcon state={checkbox.state} />
        </View>
        <Column fills style={styles.checkboxTexts}>
          <AppText>{texts.label}</AppText>
          <RowDetails {...texts} />
        </Column>
      </Row>
    </>
  );
}

function ValueRow({ texts }: { texts: RowTexts }): ReactElement {
  return (
    <>
      <TableRow label={texts.label} values={texts.values} />
      {(texts.details !== '' || texts.note !== '') && (
        <Column style={styles.details}>
          <RowDetails {...texts} />
        </Column>
      )}
    </>
  );
}

export function PreviewTableRow({
  section,
  rowIndex,
}: {
  section: TableSection;
  rowIndex: number;
}): ReactElement {
  const { cells, groupTitle, checkbox } = section.getRow(rowIndex);
  const texts = splitCells(section.columns, cells);
  return (
    <>
      {groupTitle && (
        <AppText variant="label" color="accentText" style={styles.groupTitle}>
          {groupTitle}
        </AppText>
      )}
      {checkbox ? <CheckboxRow checkbox={checkbox} texts={texts} /> : <ValueRow texts={texts} />}
      {rowIndex === section.rowCount - 1 && section.caption && (
        <AppText variant="caption">{section.caption}</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  checkboxRow: { paddingVertical: spacing.sm },
  checkboxTexts: { paddingTop: 3 },
  details: { marginTop: -spacing.xs, paddingBottom: spacing.sm },
});
