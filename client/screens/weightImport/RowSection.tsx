import { Fragment, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { RowGroup } from '@/components/Card';
import { Divider } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Sheet } from '@/components/Sheet';
import { useLocalization } from '@/hooks/useStores';

const INLINE_ROW_COUNT = 3;

interface RowSectionProps<Row> {
  title: string;
  detail?: string;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
}

function InsetDivider(): ReactElement {
  return <Divider isInset />;
}

/** Shows the first rows, and all of them in a virtualized sheet on request. */
export function RowSection<Row extends { lineNumber: number }>({
  title,
  detail,
  rows,
  renderRow,
}: RowSectionProps<Row>): ReactElement | null {
  const { t } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} detail={detail} />
      <RowGroup>
        {rows.slice(0, INLINE_ROW_COUNT).map((row) => (
          <Fragment key={row.lineNumber}>{renderRow(row)}</Fragment>
        ))}
        {rows.length > INLINE_ROW_COUNT && (
          <ListRow
            title={t('weightImport.rows.showAll', { rowCount: rows.length })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <Sheet title={title} subtitle={detail} isScrollable={false} onClose={() => setIsSheetOpen(false)}>
          <FlatList
            tabIndex={0}
            data={rows}
            keyExtractor={({ lineNumber }) => String(lineNumber)}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={InsetDivider}
          />
        </Sheet>
      )}
    </>
  );
}
