/** A service as the app sees it, with the controls that tests and the preview panel use. */
export interface Fake<Service, Controls> {
  service: Service;
  controls: Controls;
}

export interface Emitter {
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
  emit: () => void;
  hasListeners: () => boolean;
  removeListeners: () => void;
}

export function createEmitter(): Emitter {
  const listeners = new Set<() => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: () => [...listeners].forEach((listener) => listener()),
    hasListeners: () => listeners.size > 0,
    removeListeners: () => listeners.clear(),
  };
}

/** Removes and returns the oldest result in `queue`. Throws it if it is an Error. */
export function takeQueuedResult<Result>(queue: (Result | Error)[]): Result | undefined {
  const result = queue.shift();
  if (result instanceof Error) throw result;
  return result;
}
