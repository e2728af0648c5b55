const SILENCE_DECIBELS = -60;

/** Maps `decibels` relative to full scale onto 0 (silence) to 1. */
export function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}
