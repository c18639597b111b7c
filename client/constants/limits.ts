export const MAX_NUMERIC_VALUE = 1000;
export const MAX_WORKOUT_NOTE_LENGTH = 1000;
export const MAX_MEASUREMENT_NOTE_LENGTH = 1000;
export const MAX_WEIGHT_NOTE_LENGTH = 300;
/** Applies to the names of workouts, exercises and fit tests. */
export const MAX_NAME_LENGTH = 60;
export const MAX_DIFFICULTY = 5;
export const MAX_PHOTO_COUNT = 4;
export const MAX_SET_COUNT = 10;
