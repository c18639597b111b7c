import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/FormScreen';
import { StackHeader } from '@/components/Headers';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useLocalization, useUnits } from '@/hooks/useStores';
import { countPersonalBests, getWorksheetProgress, type SetRow } from '@/lib/worksheet/worksheetRows';
import { getActiveSet, type WorksheetEditor } from '@/store/worksheetEditor';

import { ActiveSetCard } from './ActiveSetCard';
import { EmptyWorksheet } from './EmptyWorksheet';
import { SetRowList } from './SetRowList';
import { useCardScroll } from './useCardScroll';
import { useWorksheetActions } from './useWorksheetActions';
import { WorksheetFooter } from './WorksheetFooter';
import { WorksheetMenu } from './WorksheetMenu';

function ProgressHeader({ rows }: { rows: readonly SetRow[] }): ReactElement {
  const { t } = useLocalization();
  const { recordedSetCount, setCount } = getWorksheetProgress(rows);
  return (
    <Row gap="md" style={styles.progress}>
      <Column fills>
        <ProgressBar label={t('worksheet.progressLabel')} fraction={recordedSetCount / setCount} />
      </Column>
      <AppText variant="caption">
        {t('common.countOf', { current: recordedSetCount, total: setCount })}
      </AppText>
    </Row>
  );
}

function CompletionBanner({ rows }: { rows: readonly SetRow[] }): ReactElement {
  const { t } = useLocalization();
  const count = countPersonalBests(rows);
  return (
    <Banner
      tone="success"
      icon={count > 0 ? 'award' : 'check-circle'}
      title={count > 0 ? t('worksheet.finishedWithBests', { count }) : t('worksheet.finished')}
      message={t('worksheet.reopenHint')}
    />
  );
}

interface WorksheetFormProps {
  editor: WorksheetEditor;
  title: string;
  workoutName: string;
}

export function WorksheetForm({ editor, title, workoutName }: WorksheetFormProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const actions = useWorksheetActions(editor);
  const state = useStore(editor.state);
  const activeSet = getActiveSet(state, useUnits());
  const { scrollRef, scrollToCard } = useCardScroll(state.activeRowId);
  const selectRow = useCallback((rowId: string) => void editor.selectRow(rowId), [editor]);
  const { rows } = state;

  if (rows.length === 0) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <EmptyWorksheet
          actionLabel={t('worksheet.empty.action')}
          onPress={() => navigation.navigate('ExerciseList', { workoutName })}
        />
      </Screen>
    );
  }

  const activeIndex = activeSet ? rows.indexOf(activeSet.row) : -1;
  return (
    <FormScreen
      title={title}
      exit="back"
      scrollRef={scrollRef}
      headerAction={
        <WorksheetMenu title={title} workoutName={workoutName} onFinish={actions.finishWorksheet} />
      }
      subheader={<ProgressHeader rows={rows} />}
      footer={<WorksheetFooter draft={activeSet?.draft} actions={actions} />}
    >
      {activeSet && <SetRowList rows={rows.slice(0, activeIndex)} onSelect={selectRow} />}
      {activeSet ? (
        <View key={activeSet.row.id} onLayout={scrollToCard}>
          <ActiveSetCard {...activeSet} onChangeDraft={editor.updateDraft} onClear={actions.clearSet} />
        </View>
      ) : (
        <CompletionBanner rows={rows} />
      )}
      <SetRowList rows={rows.slice(activeIndex + 1)} onSelect={selectRow} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
