import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteSetResult, upsertSetResult } from '@/database/repositories/setResults';
import type { Units } from '@/lib/numbers/quantities';
import { createDraft, parseDraft, type SetDraft } from '@/lib/worksheet/setDraft';
import type { SetResult, Worksheet } from '@/lib/worksheet/types';
import { findNextPendingRow, findResumeRow, getSetRows, type SetRow } from '@/lib/worksheet/worksheetRows';

import { commitChange } from './revisions';
import type { Stores } from './stores';
import { createResultTimestamp, loadWorksheet, type WorksheetTarget } from './worksheets';

export interface WorksheetState {
  worksheet: Worksheet;
  rows: SetRow[];
  /** Null when every set is recorded and none is reopened. */
  activeRowId: string | null;
  /** Changes that are not logged yet, by row ID. */
  drafts: Record<string, SetDraft | undefined>;
}

/** `finished`: the set was the last pending one. `ignored`: no row is active, or its draft is invalid. */
export type RecordOutcome = 'recorded' | 'finished' | 'ignored';

/**
 * The state of one open worksheet. Asynchronous actions are queued, and each reads the state that the
 * previous one committed, so consecutive calls of `logSet` log consecutive sets.
 */
export interface WorksheetEditor {
  state: StoreApi<WorksheetState>;
  updateDraft: (getNextDraft: (draft: SetDraft) => SetDraft) => void;
  selectRow: (rowId: string) => Promise<void>;
  logSet: () => Promise<RecordOutcome>;
  skipSet: () => Promise<RecordOutcome>;
  clearSet: () => Promise<void>;
  /** If the exercise list has changed, drops the drafts and resumes after the latest result. */
  reload: () => Promise<void>;
}

export function getActiveSet(
  { rows, activeRowId, drafts }: WorksheetState,
  units: Units,
): { row: SetRow; draft: SetDraft } | null {
  const row = rows.find(({ id }) => id === activeRowId);
  return row ? { row, draft: drafts[row.id] ?? createDraft(row, units) } : null;
}

/** Keeps `activeRowId` active if that row exists, and otherwise resumes after the latest result. */
function deriveRows(worksheet: Worksheet, activeRowId: string | null): Omit<WorksheetState, 'drafts'> {
  const rows = getSetRows(worksheet);
  const activeRow = rows.find(({ id }) => id === activeRowId) ?? findResumeRow(rows);
  return { worksheet, rows, activeRowId: activeRow?.id ?? null };
}

export async function createWorksheetEditor(
  stores: Stores,
  target: WorksheetTarget,
): Promise<WorksheetEditor> {
  const initialWorksheet = await loadWorksheet(stores, target);
  const state = createStore<WorksheetState>(() => ({ ...deriveRows(initialWorksheet, null), drafts: {} }));
  const queue = new Mutex();

  function readActiveSet(): ReturnType<typeof getActiveSet> {
    return getActiveSet(state.getState(), stores.settings.getState().units);
  }

  function replaceResult(row: SetRow, result: SetResult | null, activeRowId: string | null): void {
    const { worksheet, drafts } = state.getState();
    const otherResults = worksheet.results.filter((other) => other !== row.result);
    const results = result ? [...otherResults, result] : otherResults;
    state.setState({
      ...deriveRows({ ...worksheet, results }, activeRowId),
      drafts: { ...drafts, [row.id]: undefined },
    });
  }

  async function recordSet(
    row: SetRow,
    values: Pick<SetResult, 'reps' | 'weight' | 'units'>,
  ): Promise<RecordOutcome> {
    const result: SetResult = {
      ...target.workoutKey,
      exerciseId: row.exercise.id,
      setIndex: row.setIndex,
      ...createResultTimestamp(stores, target.workoutKey),
      // A corrected set keeps its timestamp.
      ...row.result,
      ...values,
    };
    await commitChange(stores, ['worksheets'], (runner) => upsertSetResult(runner, result));

    const nextRow = findNextPendingRow(state.getState().rows, row.id);
    const isFinished = nextRow === row;
    replaceResult(row, result, isFinished ? null : (nextRow?.id ?? null));
    return isFinished ? 'finished' : 'recorded';
  }

  async function logActiveSet(): Promise<RecordOutcome> {
    const activeSet = readActiveSet();
    const values = activeSet && parseDraft(activeSet.draft);
    return activeSet && values ? recordSet(activeSet.row, values) : 'ignored';
  }

  async function skipActiveSet(): Promise<RecordOutcome> {
    const activeSet = readActiveSet();
    if (!activeSet) return 'ignored';
    return recordSet(activeSet.row, { reps: null, weight: null, units: activeSet.draft.units });
  }

  async function clearActiveSet(): Promise<void> {
    const row = readActiveSet()?.row;
    const result = row?.result;
    if (!result) return;
    await commitChange(stores, ['worksheets'], (runner) => deleteSetResult(runner, result));
    replaceResult(row, null, row.id);
  }

  async function reloadWorksheet(): Promise<void> {
    const worksheet = await loadWorksheet(stores, target);
    const { worksheet: previous } = state.getState();
    if (JSON.stringify(worksheet.exercises) === JSON.stringify(previous.exercises)) return;
    state.setState({ ...deriveRows(worksheet, null), drafts: {} });
  }

  return {
    state,
    updateDraft: (getNextDraft) => {
      const activeSet = readActiveSet();
      if (!activeSet) return;
      state.setState(({ drafts }) => ({
        drafts: { ...drafts, [activeSet.row.id]: getNextDraft(activeSet.draft) },
      }));
    },
    selectRow: (activeRowId) => queue.runExclusive(() => state.setState({ activeRowId })),
    logSet: () => queue.runExclusive(logActiveSet),
    skipSet: () => queue.runExclusive(skipActiveSet),
    clearSet: () => queue.runExclusive(clearActiveSet),
    reload: () => queue.runExclusive(reloadWorksheet),
  };
}
