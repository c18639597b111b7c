import { createEmitter } from './fake';

/** `once` fails one write. `persistent` also fails every later write, as if the process had been killed. */
export type FailureMode = 'once' | 'persistent';

export interface FaultControls {
  /** Fails the `writeNumber`th write from now, where 1 is the next one. */
  failWrite: (writeNumber: number, mode?: FailureMode) => void;
  /** Fails the reads whose SQL text, key or `directory/fileName` matches `pattern`. Null stops it. */
  failReads: (pattern?: RegExp | null) => void;
  /** Fails every write that needs space. Deleting and moving a file still work. */
  setStorageFull: (isFull: boolean) => void;
  /** Holds every write until the returned function is called. */
  pauseWrites: () => () => void;
  /** Removes every injected fault except a pause. */
  clear: () => void;
  /** The SQL text, key or file operation of every write attempted so far. */
  writeLog: string[];
  subscribeToWrites: (listener: () => void) => () => void;
}

export interface Faults extends FaultControls {
  /** Rejects if the write must fail. `storageFullMessage` is null for a write that needs no space. */
  checkWrite: (description: string, storageFullMessage: string | null) => Promise<void>;
  checkRead: (description: string) => Promise<void>;
}

export const SQLITE_FULL_MESSAGE = 'database or disk is full';
export const FILE_SYSTEM_FULL_MESSAGE = 'write failed: ENOSPC (No space left on device)';

/** Database statements, key-value writes and file writes share one counter. */
export function createFaults(): Faults {
  const writeLog: string[] = [];
  const writes = createEmitter();
  let failure: { writeCount: number; mode: FailureMode } | null = null;
  let failingReadPattern: RegExp | null = null;
  let isStorageFull = false;
  let pause = Promise.resolve();

  function isFailingWrite(): boolean {
    if (!failure) return false;
    return failure.mode === 'once'
      ? writeLog.length === failure.writeCount
      : writeLog.length >= failure.writeCount;
  }

  return {
    writeLog,
    subscribeToWrites: writes.subscribe,
    failWrite: (writeNumber, mode = 'once') => {
      failure = { writeCount: writeLog.length + writeNumber, mode };
    },
    failReads: (pattern = /./) => {
      failingReadPattern = pattern;
    },
    setStorageFull: (isFull) => {
      isStorageFull = isFull;
    },
    pauseWrites: () => {
      let resumeWrites: () => void;
      pause = new Promise((resolve) => (resumeWrites = resolve));
      return () => resumeWrites();
    },
    clear: () => {
      failure = null;
      failingReadPattern = null;
      isStorageFull = false;
    },
    checkWrite: async (description, storageFullMessage) => {
      await pause;
      writeLog.push(description);
      if (isFailingWrite()) throw new Error('Injected write failure: disk I/O error');
      if (isStorageFull && storageFullMessage !== null) throw new Error(storageFullMessage);
      writes.emit();
    },
    checkRead: async (description) => {
      if (failingReadPattern?.test(description)) throw new Error('Injected read failure: disk I/O error');
    },
  };
}
