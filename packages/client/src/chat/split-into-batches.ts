// A URL with this many ids stays below the 8 KB that proxies commonly allow.
const MAX_IDS_PER_URL = 100;

export function splitIntoBatches(ids: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(ids.length / MAX_IDS_PER_URL) },
    (_value, index) =>
      ids.slice(index * MAX_IDS_PER_URL, (index + 1) * MAX_IDS_PER_URL)
  );
}
