import { isDeepStrictEqual } from 'node:util';

import type { FailureMode } from '../../dev/fakes/faults';
import { dumpStorage, type StorageDump } from './storageDump';
import type { TestOptions } from './testDevice';
import { createTestStores, type TestStores } from './testStores';

interface FaultTest<Prepared> extends TestOptions {
  /** Runs without faults before each attempt. Its result is passed to `action`. */
  prepare?: (context: TestStores) => Promise<Prepared>;
  action: (context: TestStores, prepared: Prepared) => Promise<unknown>;
  /** With `persistent`, the app is relaunched after the failure. Defaults to `once`. */
  mode?: FailureMode;
  /** Runs after the failure and any relaunch, before the dump: the place for a startup cleanup. */
  recover?: (context: TestStores) => Promise<unknown>;
}

interface FailedAttempt {
  /** The SQL text, key or file operation that failed. */
  failedWrite: string;
  isRejected: boolean;
  dump: StorageDump;
  /** Which of the two valid states `dump` equals. */
  outcome: 'before' | 'after' | 'partial';
  context: TestStores;
}

interface FaultResults {
  before: StorageDump;
  after: StorageDump;
  /** One for each write of the action. */
  attempts: FailedAttempt[];
  /** The failed writes that left the data neither wholly before nor wholly after. */
  partialWrites: string[];
}

/** Runs `action` once without faults, then once per write with that write failing, each on a new device. */
export async function failEachWrite<Prepared = undefined>({
  prepare,
  action,
  mode = 'once',
  recover,
  ...options
}: FaultTest<Prepared>): Promise<FaultResults> {
  async function prepareAttempt() {
    // A fixed prefix gives every attempt the same IDs, so that their dumps are comparable.
    const context = await createTestStores({ idPrefix: 'ffffffff', ...options });
    const prepared = (await prepare?.(context)) as Prepared;
    const { writeLog } = context.fakes.faults;
    return { context, firstWriteIndex: writeLog.length, writeLog, run: () => action(context, prepared) };
  }

  const reference = await prepareAttempt();
  const before = dumpStorage(reference.context.fakes);
  await reference.run();
  const after = dumpStorage(reference.context.fakes);
  const writes = reference.writeLog.slice(reference.firstWriteIndex);
  if (writes.length === 0) throw new Error('The action made no write');

  function getOutcome(dump: StorageDump): FailedAttempt['outcome'] {
    if (isDeepStrictEqual(dump, before)) return 'before';
    return isDeepStrictEqual(dump, after) ? 'after' : 'partial';
  }

  const attempts: FailedAttempt[] = [];
  for (const [writeIndex, failedWrite] of writes.entries()) {
    const attempt = await prepareAttempt();
    attempt.context.fakes.faults.failWrite(writeIndex + 1, mode);
    const [{ status }] = await Promise.allSettled([attempt.run()]);
    const context = mode === 'persistent' ? await attempt.context.relaunch() : attempt.context;
    await recover?.(context);
    const dump = dumpStorage(context.fakes);
    attempts.push({
      failedWrite,
      isRejected: status === 'rejected',
      dump,
      outcome: getOutcome(dump),
      context,
    });
  }

  const partialAttempts = attempts.filter(({ outcome }) => outcome === 'partial');
  return { before, after, attempts, partialWrites: partialAttempts.map(({ failedWrite }) => failedWrite) };
}
