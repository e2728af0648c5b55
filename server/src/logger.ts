import { pino, type DestinationStream, type Logger } from "pino";
import type { Settings } from "./settings";

/** Omits `message`: PostgreSQL, SMTP and parser errors quote their input in it. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, table, column, syscall, responseCode } =
    error as Error & Record<string, unknown>;
  const stackFrames = error.stack
    ?.replace(error.message, "")
    .split("\n")
    .slice(1)
    .map(line => line.trim());
  return {
    type: error.constructor.name,
    code,
    constraint,
    table,
    column,
    syscall,
    responseCode,
    stackFrames
  };
}

export function createLogger(
  level: Settings["LOG_LEVEL"],
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
