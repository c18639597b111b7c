import type { ScheduleId } from './types';

export const DAYS_PER_WEEK = 7;

export const SCHEDULE_OPTIONS: Record<ScheduleId, { dayCount: number; hasBonus: boolean }> = {
  classic: { dayCount: 90, hasBonus: true },
  lean: { dayCount: 90, hasBonus: true },
  mass: { dayCount: 90, hasBonus: false },
  doubles: { dayCount: 90, hasBonus: true },
  elite: { dayCount: 28, hasBonus: false },
};

export const BLOCKS = [
  { id: 'first', firstDayIndex: 1 },
  { id: 'second', firstDayIndex: 29 },
  { id: 'third', firstDayIndex: 57 },
  { id: 'victory', firstDayIndex: 85 },
] as const;

export type Block = (typeof BLOCKS)[number];

/** Starts at 1. */
export function getWeekIndex(dayIndex: number): number {
  return Math.ceil(dayIndex / DAYS_PER_WEEK);
}

export function getBlock(dayIndex: number): Block {
  return BLOCKS.findLast(({ firstDayIndex }) => firstDayIndex <= dayIndex) ?? BLOCKS[0];
}

export function splitIntoWeeks<Day>(days: readonly Day[]): Day[][] {
  return Array.from({ length: getWeekIndex(days.length) }, (_, offset) =>
    days.slice(offset * DAYS_PER_WEEK, (offset + 1) * DAYS_PER_WEEK),
  );
}
