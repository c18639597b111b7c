import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { Field, FieldPair } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import { Row } from '@/components/Layout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StarInput } from '@/components/Stars';
import { MAX_WORKOUT_NOTE_LENGTH } from '@/constants/limits';
import { useLocalization } from '@/hooks/useStores';
import type { EntryValues } from '@/lib/program/entryValues';
import { INTENSITIES, SESSIONS } from '@/lib/program/types';
import { DYNAMIX, isRest, REST } from '@/lib/program/workoutCatalog';

const DIFFICULTY_KEYS = ['1', '2', '3', '4', '5'] as const;

interface EntryFieldsProps {
  values: EntryValues;
  hasSession: boolean;
  hasRestChoice: boolean;
  onChange: (changes: Partial<EntryValues>) => void;
}

export function EntryFields({ values, hasSession, hasRestChoice, onChange }: EntryFieldsProps): ReactElement {
  const { t } = useLocalization();
  const difficultyKey = DIFFICULTY_KEYS.find((key) => Number(key) === values.difficulty);

  return (
    <Card>
      {hasRestChoice && (
        <Field label={t('workoutLog.restChoice')}>
          <SegmentedControl
            label={t('workoutLog.restChoice')}
            options={[
              { value: REST, label: t('workoutLog.rested') },
              { value: DYNAMIX, label: t('workoutLog.didDynamix') },
            ]}
            value={values.workoutName}
            onChange={(workoutName) => onChange({ workoutName })}
          />
        </Field>
      )}
      <FieldPair
        first={
          <DateTimeField
            mode="date"
            label={t('common.date')}
            value={values.performedDate}
            onChange={(performedDate) => onChange({ performedDate })}
          />
        }
        second={
          <DateTimeField
            mode="time"
            label={t('common.time')}
            value={values.performedTime}
            onChange={(performedTime) => onChange({ performedTime })}
          />
        }
      />
      {hasSession && (
        <Field label={t('workoutLog.session')}>
          <SegmentedControl
            label={t('workoutLog.session')}
            options={[...SESSIONS, null].map((value) => ({
              value,
              label: t(`program.sessions.${value ?? 'none'}`),
            }))}
            value={values.session}
            onChange={(session) => onChange({ session })}
          />
        </Field>
      )}
      {!isRest(values.workoutName) && (
        <>
          <Field label={t('workoutLog.intensity')}>
            <SegmentedControl
              label={t('workoutLog.intensity')}
              options={INTENSITIES.map((value) => ({ value, label: t(`program.intensities.${value}`) }))}
              value={values.intensity}
              onChange={(intensity) => onChange({ intensity })}
            />
          </Field>
          <Field label={t('workoutLog.difficulty')}>
            <Row wraps justify="space-between" gap="none">
              <StarInput
                label={t('workoutLog.difficulty')}
                value={values.difficulty}
                onChange={(difficulty) => onChange({ difficulty })}
              />
              {difficultyKey && (
                <AppText color="textSecondary">{t(`workoutLog.difficulties.${difficultyKey}`)}</AppText>
              )}
            </Row>
          </Field>
        </>
      )}
      <TextField
        multiline
        label={t('common.note')}
        placeholder={t('workoutLog.notePlaceholder')}
        maxLength={MAX_WORKOUT_NOTE_LENGTH}
        value={values.note}
        onChangeText={(note) => onChange({ note })}
      />
    </Card>
  );
}
