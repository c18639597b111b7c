import { useCallback, type ReactElement } from 'react';

import { StackHeader } from '@/components/Headers';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useQuery } from '@/hooks/useQuery';
import { useLocalization } from '@/hooks/useStores';
import { formatWorkoutName } from '@/lib/program/names';
import type { RootScreenProps } from '@/navigation/routes';
import type { Stores } from '@/store/stores';
import { createWorksheetEditor } from '@/store/worksheetEditor';

import { WorksheetForm } from './WorksheetForm';

export function WorksheetScreen({ route: { params } }: RootScreenProps<'Worksheet'>): ReactElement {
  const { t } = useLocalization();
  const title = formatWorkoutName(params.workoutName, t);
  // No topics: the editor applies its own writes, so logging a set reads nothing.
  const query = useQuery(
    [],
    useCallback((stores: Stores) => createWorksheetEditor(stores, params), [params]),
  );
  return (
    <QueryView
      query={query}
      renderFrame={(state) => <Screen header={<StackHeader title={title} />}>{state}</Screen>}
    >
      {(editor) => <WorksheetForm editor={editor} title={title} workoutName={params.workoutName} />}
    </QueryView>
  );
}
