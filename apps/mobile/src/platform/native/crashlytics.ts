import {
  getCrashlytics,
  recordError,
  setUserId
} from "@react-native-firebase/crashlytics";
import { redactError } from "../common/redact-error";
import type { CrashReporter } from "../system";

export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  // That call installed a global handler which uploads each uncaught error's message.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    reportUncaughtError(
      crashlytics.isCrashlyticsCollectionEnabled ? redactError(error) : error,
      isFatal
    )
  );
  return {
    setUserId: userId => void setUserId(crashlytics, userId ?? ""),
    reportError: error => recordError(crashlytics, redactError(error))
  };
}
