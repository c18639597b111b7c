import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { MAX_WEIGHT_NOTE_LENGTH } from '@/constants/limits';
import { useLocalization } from '@/hooks/useStores';
import { getDatePart, getTimePart } from '@/lib/dates/localDates';
import { formatQuantity } from '@/lib/numbers/numberFormat';
import { WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { describeSkippedRow } from '@/lib/weightImport/messages';
import type { ResolvedRow } from '@/lib/weightImport/types';
import type { ImportPreview } from '@/store/weightImport';

import { RowSection } from './RowSection';

export function NothingNewBanner({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useLocalization();
  const causeWithoutDuplicates = preview.skippedRows.length > 0 ? 'allSkipped' : 'noWeights';
  const cause = preview.duplicateRows.length > 0 ? 'allDuplicates' : causeWithoutDuplicates;
  return (
    <Banner
      tone={cause === 'allDuplicates' ? 'success' : 'danger'}
      icon={cause === 'allDuplicates' ? 'check-circle' : 'alert-circle'}
      title={t('weightImport.nothingNew.title')}
      message={t(`weightImport.nothingNew.${cause}`)}
    />
  );
}

function WeighInRow({ row }: { row: ResolvedRow }): ReactElement {
  const { t, dates } = useLocalization();
  const { lineNumber, recordedAt, weight, units } = row;
  return (
    <ListRow
      title={dates.formatFullDate(getDatePart(recordedAt))}
      subtitle={t('weightImport.rows.weighIn', {
        lineNumber,
        time: dates.formatTime(getTimePart(recordedAt)),
      })}
      trailing={
        <AppText variant="number">
          {formatQuantity({ value: weight, isApproximate: false })}
          {units && <AppText variant="caption">{` ${WEIGHT_SYMBOLS[units]}`}</AppText>}
        </AppText>
      }
    />
  );
}

export function PreviewLists({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useLocalization();
  const { latestRows, latestDuplicateRows, shortenedRows } = useMemo(
    () => ({
      latestRows: [...preview.newRows].reverse(),
      latestDuplicateRows: [...preview.duplicateRows].reverse(),
      shortenedRows: preview.newRows.filter(({ isNoteShortened }) => isNoteShortened),
    }),
    [preview],
  );

  return (
    <>
      {/* No count above mentions shortened notes, so they come first. */}
      <RowSection
        title={t('weightImport.sections.shortened')}
        rows={shortenedRows}
        renderRow={({ lineNumber }) => (
          <ListRow
            leading={<Icon name="scissors" size={20} color="accentText" />}
            title={t('weightImport.rows.shortened', { lineNumber })}
            subtitle={t('weightImport.rows.shortenedDetail', { maxLength: MAX_WEIGHT_NOTE_LENGTH })}
          />
        )}
      />
      <RowSection
        title={t('weightImport.sections.new')}
        rows={latestRows}
        renderRow={(row) => <WeighInRow row={row} />}
      />
      <RowSection
        title={t('weightImport.sections.skipped')}
        rows={preview.skippedRows}
        renderRow={(row) => (
          <ListRow
            leading={<Icon name="alert-circle" size={20} color="danger" />}
            title={t('weightImport.rows.skipped', { lineNumber: row.lineNumber })}
            subtitle={describeSkippedRow(row, t)}
          />
        )}
      />
      <RowSection
        title={t('weightImport.sections.duplicate')}
        detail={t('weightImport.sections.duplicateDetail')}
        rows={latestDuplicateRows}
        renderRow={(row) => <WeighInRow row={row} />}
      />
    </>
  );
}
