/** A SQL expression for `timestampColumn` in milliseconds since the epoch. */
export function buildEpochMsSql(timestampColumn: string): string {
  return `(date_part('epoch', ${timestampColumn}) * 1000)::bigint`;
}
