import { useEffect, useState, type ReactNode } from 'react';

import { App } from '@/App';
import type { Services } from '@/services/types';

import { createPreviewDevice } from './createPreviewDevice';
import { parseParameters } from './parameters';
import { SystemBars } from './SystemBars';

interface Launch {
  services: Services;
  launchNumber: number;
  hasSystemBars: boolean;
}

async function startPreview(onLaunch: (launch: Launch) => void): Promise<void> {
  const parameters = parseParameters(window.location.search);
  const { services, fakes } = await createPreviewDevice(parameters);
  let launchNumber = 0;

  function launchApp(): void {
    fakes.killProcess();
    launchNumber += 1;
    onLaunch({ services, launchNumber, hasSystemBars: parameters.systemBars ?? false });
  }

  window.preview = { services, fakes, relaunch: launchApp };
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') fakes.system.enterForeground();
  });
  launchApp();
}

/** The real App on the fakes that the URL parameters describe. */
export function PhoneApp(): ReactNode {
  const [launch, setLaunch] = useState<Launch | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    startPreview(setLaunch).catch((error: unknown) => {
      console.error(error);
      setFailure(String(error));
    });
  }, []);

  if (failure)
    return (
      <p role="alert" style={{ margin: 48, fontFamily: 'system-ui' }}>
        The preview failed to start. {failure}
      </p>
    );
  if (!launch) return null;
  return (
    <>
      {launch.hasSystemBars && <SystemBars />}
      <App key={launch.launchNumber} services={launch.services} />
    </>
  );
}
