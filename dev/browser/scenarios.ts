import {
  DeviceError,
  type AppProps,
  type Biometrics,
  type Platform
} from "@chancery/mobile/platform";

/** The browser's confirmation dialog stands in for the sensor. */
const dialogBiometrics: Biometrics = {
  getBiometryType: () => Promise.resolve("faceId"),
  verifyUser: ({ title }) =>
    confirm(title)
      ? Promise.resolve()
      : Promise.reject(new DeviceError("biometrics", "cancelled"))
};

function reloadWithoutScenario(): Promise<void> {
  location.search = "";
  return Promise.resolve();
}

/** `?scenario=` simulates a state that only a phone has, so that its screens can be seen. */
export function applyScenario(platform: Platform): AppProps {
  const scenario = new URLSearchParams(location.search).get("scenario");
  switch (scenario) {
    case null:
      return { platform };
    case "first-launch":
      return { platform: { ...platform, presetServerUrl: undefined } };
    case "biometrics":
      return { platform: { ...platform, biometrics: dialogBiometrics } };
    case "storage-failure":
      return { platform, onRetryLaunch: reloadWithoutScenario };
    default:
      throw new Error(`Unknown scenario: ${scenario}`);
  }
}
