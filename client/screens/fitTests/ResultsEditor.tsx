import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { useFeedback } from '@/components/feedback/FeedbackProvider';
import type { MenuItem } from '@/components/feedback/MenuSheet';
import { useLocalization } from '@/hooks/useStores';
import { formatTestName } from '@/lib/fitTests/definitions';
import {
  createFormRow,
  getAbsentDefinitions,
  moveRow,
  type FitTestFormData,
  type FormRow,
} from '@/lib/fitTests/formRows';
import type { Units } from '@/lib/numbers/quantities';

import { ResultRow } from './ResultRow';
import { AddTestSheet, RenameTestSheet } from './TestSheets';

interface ResultsEditorProps {
  data: FitTestFormData;
  units: Units;
  rows: FormRow[];
  onChange: (rows: FormRow[]) => void;
}

/** The form's tests with their results, and the controls that add, rename, reorder and remove them. */
export function ResultsEditor({ data, units, rows, onChange }: ResultsEditorProps): ReactElement {
  const { t } = useLocalization();
  const { askConfirmation, showMenu } = useFeedback();
  const [isAdding, setIsAdding] = useState(false);
  const [renamedRow, setRenamedRow] = useState<FormRow | null>(null);
  const definitions = rows.map(({ definition }) => definition);

  function replaceRow(nextRow: FormRow): void {
    onChange(rows.map((row) => (row.definition.id === nextRow.definition.id ? nextRow : row)));
  }

  async function confirmRemoval(removedRow: FormRow): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('fitTests.editor.removeTitle', { name: formatTestName(removedRow.definition, t) }),
      message: t('fitTests.editor.removeMessage'),
      confirmLabel: t('fitTests.editor.remove'),
      isDestructive: true,
    });
    if (isConfirmed) onChange(rows.filter((row) => row !== removedRow));
  }

  function openRowMenu(row: FormRow, index: number): void {
    const items: MenuItem[] = [
      { icon: 'edit-2', label: t('fitTests.editor.rename'), onPress: () => setRenamedRow(row) },
    ];
    if (index > 0) {
      items.push({
        icon: 'arrow-up',
        label: t('fitTests.editor.moveUp'),
        onPress: () => onChange(moveRow(rows, index, index - 1)),
      });
    }
    if (index < rows.length - 1) {
      items.push({
        icon: 'arrow-down',
        label: t('fitTests.editor.moveDown'),
        onPress: () => onChange(moveRow(rows, index, index + 1)),
      });
    }
    items.push({
      icon: 'trash-2',
      label: t('fitTests.editor.remove'),
      isDestructive: true,
      onPress: () => void confirmRemoval(row),
    });
    showMenu({ title: formatTestName(row.definition, t), items });
  }

  return (
    <>
      {rows.length === 0 ? (
        <Banner
          icon="info"
          title={t('fitTests.form.noTestsTitle')}
          message={t('fitTests.form.noTestsMessage')}
        />
      ) : (
        <RowGroup>
          {rows.map((row, index) => (
            <ResultRow
              key={row.definition.id}
              row={row}
              units={units}
              previousFitTest={data.previousFitTest}
              isLast={index === rows.length - 1}
              onChange={replaceRow}
              onOpenMenu={() => openRowMenu(row, index)}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        size="small"
        icon="plus"
        label={t('fitTests.editor.addTitle')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <AddTestSheet
          otherDefinitions={definitions}
          absentDefinitions={getAbsentDefinitions(rows, data.definitions)}
          onClose={() => setIsAdding(false)}
          onSubmit={(definition) => {
            onChange([...rows, createFormRow(definition)]);
            setIsAdding(false);
          }}
        />
      )}
      {renamedRow && (
        <RenameTestSheet
          definition={renamedRow.definition}
          otherDefinitions={definitions.filter(({ id }) => id !== renamedRow.definition.id)}
          onClose={() => setRenamedRow(null)}
          onSubmit={(definition) => {
            replaceRow({ ...renamedRow, definition });
            setRenamedRow(null);
          }}
        />
      )}
    </>
  );
}
