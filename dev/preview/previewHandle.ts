import type { FakeDevice } from '../fakes/createFakeServices';

/** What the panel, Playwright and the benchmark reach as `window.preview`, once App has mounted. */
export interface PreviewHandle extends FakeDevice {
  /** Kills the app and mounts it again on the same fakes. */
  relaunch: () => void;
}

declare global {
  interface Window {
    preview?: PreviewHandle;
  }
}
