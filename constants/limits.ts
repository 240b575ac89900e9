export const SAMPLE_MAX_CHARACTERS = 2000;
export const SAMPLE_SIZE = { min: 8, max: 200, initial: 36 } as const;
export const WRAPPED_MAX_LINES = 24;

export const COLUMN_COUNTS = [1, 2, 3, 4] as const;
export const COLUMN_MIN_WIDTH = 280;

export const RECENT_TEXTS_MAX = 20;
export const UNDO_MAX = 50;

export const TYPING_DEBOUNCE_MS = 100;
export const RECENT_AFTER_IDLE_MS = 2000;
export const TOAST_MS = 5000;

export const LOW_CONTRAST_RATIO = 1.5;
