/** Stretches or shrinks `levels` to `count` values, each the peak of its part of the clip. */
export function resampleLevels(
  levels: readonly number[],
  count: number
): number[] {
  return Array.from({ length: count }, (_value, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.max(
      start + 1,
      Math.floor(((index + 1) * levels.length) / count)
    );
    const peak = Math.max(0, ...levels.slice(start, end));
    return Math.round(peak * 100) / 100;
  });
}
