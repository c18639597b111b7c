import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { DeleteButton } from '@/components/DeleteButton';
import { NumberField } from '@/components/fields/NumberField';
import { FormScreen } from '@/components/FormScreen';
import { StackHeader } from '@/components/Headers';
import { QueryView } from '@/components/QueryView';
import { SaveButton } from '@/components/SaveButton';
import { Screen } from '@/components/Screen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization, useSettings, useStores } from '@/hooks/useStores';
import { roundQuantity } from '@/lib/numbers/numberFormat';
import { parseNumberInput, toInputText } from '@/lib/numbers/numberInput';
import { getChange, WEIGHT_SYMBOLS } from '@/lib/numbers/quantities';
import { createGoal } from '@/lib/weight/goal';
import { getEntryWeight } from '@/lib/weight/trend';
import type { WeightEntry } from '@/lib/weight/types';
import { formatWeight, formatWeightChange } from '@/lib/weight/weightFormat';
import { saveSettings } from '@/store/settings';
import type { Stores } from '@/store/stores';
import { loadLatestWeightEntry } from '@/store/weights';

async function loadReferenceEntry(stores: Stores): Promise<WeightEntry> {
  const latestEntry = await loadLatestWeightEntry(stores);
  if (!latestEntry) throw new Error('A goal needs a weight entry to derive its direction from');
  return latestEntry;
}

function GoalForm({ latestEntry }: { latestEntry: WeightEntry }): ReactElement {
  const { t } = useLocalization();
  const stores = useStores();
  const settings = useSettings();
  const [savedGoal] = useState(settings.weightGoal);
  const { units } = settings;
  const initialWeight = savedGoal && roundQuantity(getEntryWeight(savedGoal, units));
  const initialText = toInputText(initialWeight);
  const [text, setText] = useState(initialText);
  const { submitForm, isSubmitting } = useFormSubmit(text !== initialText);
  const weight = parseNumberInput(text).value;

  function saveGoal(): void {
    if (weight === null) return;
    // An unchanged goal keeps its units and its direction, so that one already passed stays reached.
    const weightGoal = weight === initialWeight ? savedGoal : createGoal(weight, units, latestEntry);
    submitForm(() => saveSettings(stores, { weightGoal }), { message: t('weight.goal.saved') });
  }

  function deleteGoal(): void {
    submitForm(() => saveSettings(stores, { weightGoal: null }), { message: t('weight.goal.deleted') });
  }

  function describeDistance(): string {
    const latestWeight = getEntryWeight(latestEntry, units);
    const latest = formatWeight(latestWeight, units);
    if (weight === null) return t('weight.goal.latest', { latest });
    const change = getChange(latestWeight, { value: weight, isApproximate: false });
    return t('weight.goal.distance', { change: formatWeightChange(change, units), latest });
  }

  return (
    <FormScreen
      hasSeveralInputs={false}
      title={t('weight.goal.title')}
      headerAction={
        savedGoal && (
          <DeleteButton
            title={t('weight.goal.deleteTitle')}
            message={t('weight.goal.deleteMessage')}
            onConfirm={deleteGoal}
          />
        )
      }
      footer={<SaveButton isDisabled={weight === null} isBusy={isSubmitting} onPress={saveGoal} />}
    >
      <Card>
        <NumberField
          autoFocus
          isRequired
          size="large"
          label={t('weight.goal.label')}
          unit={WEIGHT_SYMBOLS[units]}
          value={text}
          onChangeText={setText}
        />
        <AppText variant="caption">{describeDistance()}</AppText>
      </Card>
      <Banner icon="flag" title={t('weight.goal.helpTitle')} message={t('weight.goal.helpMessage')} />
    </FormScreen>
  );
}

export function WeightGoalScreen(): ReactElement {
  const { t } = useLocalization();
  const query = useQuery([], loadReferenceEntry);
  const header = <StackHeader title={t('weight.goal.title')} exit="close" />;
  return (
    <QueryView query={query} renderFrame={(state) => <Screen header={header}>{state}</Screen>}>
      {(latestEntry) => <GoalForm latestEntry={latestEntry} />}
    </QueryView>
  );
}
