import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { HighlightCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useLocalization, useUnits } from '@/hooks/useStores';
import type { Units } from '@/lib/numbers/quantities';
import type { Translate } from '@/lib/settings/types';
import type { SetDraft } from '@/lib/worksheet/setDraft';
import { formatSet } from '@/lib/worksheet/setFormat';
import type { SetRow } from '@/lib/worksheet/worksheetRows';
import type { WorksheetEditor } from '@/store/worksheetEditor';

import { SetInputs } from './SetInputs';

interface ActiveSetCardProps {
  row: SetRow;
  draft: SetDraft;
  onChangeDraft: WorksheetEditor['updateDraft'];
  onClear: () => void;
}

function describePosition({ exerciseNumber, setIndex, setCount }: SetRow, t: Translate): string {
  const exercise = t('worksheet.exerciseNumber', { exerciseNumber });
  if (setCount === 1) return exercise;
  return `${exercise} · ${t('worksheet.setNumber', { setNumber: setIndex + 1, setCount })}`;
}

/** One text per result, so that a line breaks between them rather than inside one. */
function describeHistory({ lastTime, best }: SetRow, units: Units, t: Translate): string[] {
  if (!lastTime || !best) return [t('worksheet.firstTime')];
  const lastResult = t('worksheet.lastTime', { result: formatSet(lastTime, units) });
  return [`${lastResult} ·`, t('worksheet.bestResult', { result: formatSet(best, units) })];
}

export function ActiveSetCard({ row, draft, onChangeDraft, onClear }: ActiveSetCardProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const units = useUnits();
  const { exercise } = row;
  useAnnouncement(exercise.name);
  return (
    <HighlightCard>
      <Column>
        <Row align="flex-start">
          <Column fills>
            <AppText variant="label">{describePosition(row, t)}</AppText>
            <AppText variant="title" role="heading">
              {exercise.name}
            </AppText>
          </Column>
          <IconButton
            icon="trending-up"
            label={t('worksheet.history.open', { name: exercise.name })}
            onPress={() => navigation.navigate('ExerciseHistory', { exerciseId: exercise.id })}
          />
        </Row>
        <Row accessible wraps gap="xs">
          {describeHistory(row, units, t).map((text) => (
            <AppText key={text} variant="caption">
              {text}
            </AppText>
          ))}
        </Row>
      </Column>
      <SetInputs draft={draft} onChange={onChangeDraft} />
      {row.result && (
        <Button
          variant="secondary"
          size="small"
          icon="rotate-ccw"
          label={t('worksheet.clear')}
          onPress={onClear}
        />
      )}
    </HighlightCard>
  );
}
