import { millisecondsInMinute } from "date-fns/constants";
import { useSyncExternalStore } from "react";

const POLL_INTERVAL_MS = 1000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The start of the current minute. The component renders again when it changes. */
export function useCurrentMinute(): Date {
  const minuteCount = useSyncExternalStore(subscribeToClock, () =>
    Math.floor(Date.now() / millisecondsInMinute)
  );
  return new Date(minuteCount * millisecondsInMinute);
}
