import { startProgram } from '@/store/programs';

import { failEachWrite } from './failEachWrite';
import { createTestStores } from './testStores';

const LEAN_FROM_DAY_3 = {
  scheduleId: 'lean',
  bonus: false,
  startDate: '2027-01-10',
  firstDayIndex: 3,
} as const;

describe('createTestStores', () => {
  it('keeps committed data across a relaunch', async () => {
    const context = await createTestStores();
    await startProgram(context.stores, LEAN_FROM_DAY_3);

    const { stores } = await context.relaunch();

    expect(stores.program.getState().log?.program.scheduleId).toBe('lean');
  });

  it('starts at the agreement without a scenario', async () => {
    const { stores } = await createTestStores({ scenario: null });

    expect(stores.startup.getState().status).toBe('needsAgreement');
  });

  it.each([
    ['makeUnreadable', 'databaseUnreadable'],
    ['makeTooNew', 'databaseTooNew'],
  ] as const)('after %s, starts with the status %s', async (control, expectedStatus) => {
    const { stores } = await createTestStores({ beforeLaunch: ({ fakes }) => fakes.sql[control]() });

    expect(stores.startup.getState().status).toBe(expectedStatus);
  });
});

describe('failEachWrite', () => {
  it.each(['once', 'persistent'] as const)('finds a transaction undone in %s mode', async (mode) => {
    const { attempts } = await failEachWrite({
      mode,
      action: ({ stores }) => startProgram(stores, LEAN_FROM_DAY_3),
    });

    expect(attempts.map(({ outcome }) => outcome)).toEqual(['before', 'before', 'before', 'before']);
  });

  it('reports the write that leaves an action half done', async () => {
    const { partialWrites } = await failEachWrite({
      action: async ({ services }) => {
        await services.keyValueStorage.setItem('first', '1');
        await services.keyValueStorage.setItem('second', '2');
      },
    });

    expect(partialWrites).toEqual(['set second']);
  });
});
