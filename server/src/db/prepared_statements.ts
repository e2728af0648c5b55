import type { IPreparedStatement } from "pg-promise";

/** The value `ids`. The subquery hides its length, for which PostgreSQL would plan each call anew. */
export const ID_ARRAY_PARAMETER = "ARRAY(SELECT unnest($(ids)::uuid[]))";

/** Binds a value to each `$(name)` of the statement. */
type PreparedStatement<Values> = (values: Values) => IPreparedStatement;

/**
 * PostgreSQL parses `sql` once for each connection, and stops planning it if its values do not improve the plan.
 * Use it for statements that every reconnecting phone causes. Filters such as `:json` are not supported.
 */
export function prepareStatement<Values>(
  name: string,
  sql: string
): PreparedStatement<Values> {
  const keys: (keyof Values)[] = [];
  const text = sql.replace(/\$\((\w+)\)/g, (_match, key: keyof Values) => {
    if (!keys.includes(key)) keys.push(key);
    return `$${keys.indexOf(key) + 1}`;
  });
  return values => ({ name, text, values: keys.map(key => values[key]) });
}
