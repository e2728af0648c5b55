import { TurboModuleRegistry } from "react-native";
import type { CrashReporter } from "../system";

const disabledReporter: CrashReporter = {
  setUserId: () => undefined,
  reportError: () => undefined
};

/** Firebase is linked only into builds that have its configuration file, and its JavaScript throws without it. */
export async function loadCrashReporter(): Promise<CrashReporter> {
  if (!TurboModuleRegistry.get("NativeRNFBTurboCrashlytics")) {
    return disabledReporter;
  }
  const { createCrashlyticsReporter } = await import("./crashlytics");
  return createCrashlyticsReporter();
}
