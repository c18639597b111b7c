import { useCallback, useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { DeleteButton } from '@/components/DeleteButton';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FormScreen } from '@/components/FormScreen';
import { StackHeader } from '@/components/Headers';
import { QueryView } from '@/components/QueryView';
import { RecordUnitsBanner } from '@/components/RecordUnitsBanner';
import { SaveButton } from '@/components/SaveButton';
import { Screen } from '@/components/Screen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useStores, useUnits } from '@/hooks/useStores';
import { createInitialRows, parseRows, type FitTestFormData } from '@/lib/fitTests/formRows';
import type { RootScreenProps } from '@/navigation/routes';
import { getToday } from '@/store/environment';
import { deleteFitTest, loadFitTestFormData, saveFitTest } from '@/store/fitTests';
import type { Stores } from '@/store/stores';

import { ResultsEditor } from './ResultsEditor';

function FitTestForm({ data }: { data: FitTestFormData }): ReactElement {
  const { t } = useLocalization();
  const stores = useStores();
  const displayUnits = useUnits();
  const { fitTest } = data;
  const units = fitTest?.units ?? displayUnits;

  const [initial] = useState(() => ({
    date: fitTest?.date ?? getToday(stores),
    rows: createInitialRows(data),
  }));
  const [date, setDate] = useState(initial.date);
  const [rows, setRows] = useState(initial.rows);
  const { submitForm, isSubmitting } = useFormSubmit(
    JSON.stringify({ date, rows }) !== JSON.stringify(initial),
  );
  const results = parseRows(rows);
  const isBlank = rows.every(({ text }) => text.trim() === '');
  const hasLength = rows.some(({ definition }) => definition.unit === 'length');

  function saveForm(): void {
    if (!results) return;
    submitForm(() => saveFitTest(stores, fitTest, { date, units, results }), {
      message: t('fitTests.form.saved'),
    });
  }

  function deleteEntry(fitTestId: string): void {
    submitForm(() => deleteFitTest(stores, fitTestId), { message: t('fitTests.form.deleted') });
  }

  return (
    <FormScreen
      title={t('fitTests.form.title')}
      headerAction={
        fitTest && (
          <DeleteButton
            title={t('fitTests.form.deleteTitle')}
            message={t('fitTests.form.deleteMessage')}
            onConfirm={() => deleteEntry(fitTest.id)}
          />
        )
      }
      footer={
        <>
          {isBlank && rows.length > 0 && (
            <AppText variant="caption" align="center">
              {t('fitTests.form.needsResult')}
            </AppText>
          )}
          <SaveButton isDisabled={!results} isBusy={isSubmitting} onPress={saveForm} />
        </>
      }
    >
      {hasLength && <RecordUnitsBanner dimension="length" recordUnits={units} displayUnits={displayUnits} />}
      <RowGroup>
        <DateTimeField
          mode="date"
          appearance="row"
          label={t('common.date')}
          value={date}
          onChange={setDate}
        />
      </RowGroup>
      <ResultsEditor data={data} units={units} rows={rows} onChange={setRows} />
      <AppText variant="caption" align="center">
        {t('fitTests.form.hint')}
      </AppText>
    </FormScreen>
  );
}

export function FitTestEntryScreen({ route }: RootScreenProps<'FitTestEntry'>): ReactElement {
  const { t } = useLocalization();
  const fitTestId = route.params?.fitTestId;
  const loadData = useCallback((stores: Stores) => loadFitTestFormData(stores, fitTestId), [fitTestId]);
  const query = useQuery([], loadData);
  const header = <StackHeader title={t('fitTests.form.title')} exit="close" />;
  return (
    <QueryView query={query} renderFrame={(state) => <Screen header={header}>{state}</Screen>}>
      {(data) => <FitTestForm key={data.fitTest?.id} data={data} />}
    </QueryView>
  );
}
