import { createElement, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import { AgreementScreen } from '@/screens/startup/AgreementScreen';
import { DatabaseTooNewScreen, LoadFailedScreen, LoadingScreen } from '@/screens/startup/StatusScreens';
import { getCurrentProgramId } from '@/store/programs';

import { lazyScreens } from './lazyScreens';
import { RootNavigator } from './RootNavigator';

/** Shows the navigator once the notebook is open, and until then the screen for the startup state. */
export function StartupGate(): ReactElement {
  const stores = useStores();
  const startup = useStore(stores.startup);
  switch (startup.status) {
    case 'needsAgreement':
      return <AgreementScreen />;
    case 'starting':
    case 'loadingContent':
      return <LoadingScreen />;
    case 'loadFailed':
      return <LoadFailedScreen error={startup.error} />;
    case 'databaseTooNew':
      return <DatabaseTooNewScreen />;
    case 'databaseUnreadable':
      return createElement(lazyScreens.getRecovery());
    case 'ready':
      // Retry after a crash mounts the navigator again, by which time a program may have started.
      return (
        <RootNavigator
          opensProgramSetup={startup.opensProgramSetup && getCurrentProgramId(stores) === null}
        />
      );
  }
}
