import type { Instant, LocalDateTime } from '@/lib/dates/localDates';
import type { Units } from '@/lib/numbers/quantities';

export interface WeightEntry {
  id: string;
  recordedAt: LocalDateTime;
  weight: number;
  units: Units;
  note: string;
  createdAt: Instant;
}

export interface WeightGoal {
  weight: number;
  units: Units;
  /** Fixed when the goal is set, so that passing the goal counts as reaching it. */
  direction: 'down' | 'up';
}
