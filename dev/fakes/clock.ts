import type { LocalDateTime } from '@/lib/dates/localDates';
import type { Services } from '@/services/types';

import type { Fake } from './fake';

export interface ClockControls {
  /** Text is read as wall-clock time in the process's time zone. */
  setNow: (now: LocalDateTime | Date) => void;
  advance: (milliseconds: number) => void;
}

/** The clock stands still at `initialNow`, or follows real time if that is null. */
export function createFakeClock(initialNow: LocalDateTime | null): Fake<Services['clock'], ClockControls> {
  const getBaseTime = (): number => (initialNow === null ? Date.now() : 0);
  let offset = initialNow === null ? 0 : new Date(initialNow).getTime();

  return {
    service: { getNow: () => new Date(getBaseTime() + offset) },
    controls: {
      setNow: (now) => void (offset = new Date(now).getTime() - getBaseTime()),
      advance: (milliseconds) => void (offset += milliseconds),
    },
  };
}
