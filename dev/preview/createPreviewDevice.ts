import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { createFakeServices, type FakeDevice } from '../fakes/createFakeServices';
import { seedScenario } from '../scenarios/seedScenario';
import { canvasImageCodec } from './browser/canvasImageCodec';
import { connectToBrowser } from './browser/connectToBrowser';
import { InlineDateTimePicker } from './browser/InlineDateTimePicker';
import type { PreviewParameters } from './parameters';
import { persistDevice } from './persistence';
import { injectStartupFault } from './startupFaults';
import { SWITCH_NAMES, SWITCHES } from './switches';

export async function createPreviewDevice(parameters: PreviewParameters): Promise<FakeDevice> {
  const { scenario, language, now = null, startupFault, failReads, hasExactAlarmSetting } = parameters;
  const device = await createFakeServices({
    now,
    language,
    hasExactAlarmSetting,
    // Saved data outlives the ID counter, so each visit needs its own prefix.
    idPrefix: crypto.randomUUID().slice(0, 8),
    dateTimePicker: { presentation: 'inline', Component: InlineDateTimePicker },
    imageCodec: canvasImageCodec,
    sqlWasmUrl,
  });

  if (startupFault) {
    await seedScenario(device, 'no-program');
    await injectStartupFault(device, startupFault);
  } else if (scenario) {
    await seedScenario(device, scenario);
  } else {
    await persistDevice(device);
  }

  if (failReads) device.fakes.faults.failReads(new RegExp(failReads));
  for (const name of SWITCH_NAMES) {
    if (parameters[name]) SWITCHES[name].apply(device.fakes, true);
  }
  return { services: connectToBrowser(device), fakes: device.fakes };
}
