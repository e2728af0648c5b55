const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeName(name: string): string {
  return name.normalize("NFD").replace(COMBINING_MARKS, "").toLowerCase();
}

/** A substring match that ignores letter case and accents. */
export function matchesName(name: string, query: string): boolean {
  return normalizeName(name).includes(normalizeName(query.trim()));
}
