import './workbench.css';

import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import { useFonts } from 'expo-font';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { formatPreviewPath, parseParameters, type PreviewParameters } from '../parameters';
import { deleteSavedDevice } from '../persistence';
import type { PreviewHandle } from '../previewHandle';
import { ActivitySection } from './ActivitySection';
import { DeviceSection } from './DeviceSection';
import { NotificationSection } from './NotificationSection';
import { ScenarioSection } from './ScenarioSection';

const POLL_INTERVAL_MS = 300;

/** The app in a phone frame, beside the controls of its fakes. */
export function Workbench(): ReactNode {
  useFonts({ Archivo_400Regular, Archivo_600SemiBold, Oswald_600SemiBold });
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [parameters, setParameters] = useState(() => parseParameters(window.location.search));
  const [framePath] = useState(() => formatPreviewPath({ ...parameters, systemBars: true }));
  const [{ preview }, setPolled] = useState<{ preview?: PreviewHandle }>({});

  // The fakes are plain mutable objects, so each poll stores a new wrapper to render their state again.
  useEffect(() => {
    const intervalId = setInterval(
      () => setPolled({ preview: frameRef.current?.contentWindow?.preview }),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  function updateParameters(changes: PreviewParameters): void {
    const nextParameters = { ...parameters, ...changes };
    setParameters(nextParameters);
    window.history.replaceState(null, '', formatPreviewPath(nextParameters));
  }

  async function eraseSavedData(): Promise<void> {
    await deleteSavedDevice();
    window.location.reload();
  }

  return (
    <main className="workbench">
      <div className="phone">
        <iframe ref={frameRef} title="Roundbook" src={framePath} />
      </div>
      <div className="panel">
        <header>
          <h1>Roundbook preview</h1>
          <p>The real app, running on a simulated phone.</p>
        </header>
        <ScenarioSection parameters={parameters} onErase={() => void eraseSavedData()} />
        {preview ? (
          <>
            <DeviceSection preview={preview} parameters={parameters} onChange={updateParameters} />
            <NotificationSection preview={preview} />
            <ActivitySection fakes={preview.fakes} />
          </>
        ) : (
          <p role="status">Starting the app…</p>
        )}
      </div>
    </main>
  );
}
