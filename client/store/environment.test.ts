import { createTestStores } from '../../tests/support/testStores';
import { watchEnvironment } from './environment';

async function returnToForeground(localeChanges) {
  const { stores, fakes } = await createTestStores();
  const stopWatching = watchEnvironment(stores);
  const listener = jest.fn();
  stores.environment.subscribe(listener);
  fakes.locale.updateLocale(localeChanges);
  fakes.system.enterForeground();
  stopWatching();
  return { stores, listener };
}

it('notifies no subscriber when the device settings are unchanged', async () => {
  const { listener } = await returnToForeground({});
  expect(listener).not.toHaveBeenCalled();
});

it('reads a clock format that changed in the background', async () => {
  const { stores } = await returnToForeground({ uses24HourClock: true });
  expect(stores.environment.getState().deviceLocale.uses24HourClock).toBe(true);
});
