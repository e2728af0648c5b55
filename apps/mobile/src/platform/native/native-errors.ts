/** Native modules reject with Error instances and with plain objects alike. */
export function getErrorField(
  error: unknown,
  field: "code" | "domain"
): unknown {
  return (error as Record<string, unknown> | null | undefined)?.[field];
}
