import Clipboard from "@react-native-clipboard/clipboard";
import { Appearance, Linking, Platform as OperatingSystem } from "react-native";
import { getVersion } from "react-native-device-info";
import HapticFeedback from "react-native-haptic-feedback";
import { createDeviceInfo } from "../common/device-info";
import { createSystemLinks } from "../common/links";
import type { TapDispatcher } from "../common/tap-dispatcher";
import type { Platform } from "../platform";
import { audioPlayer } from "./audio-player";
import { biometrics } from "./biometrics";
import { cameraRoll } from "./camera-roll";
import { ComposerTextInput } from "./components/ComposerTextInput";
import { DateTimePicker } from "./components/DateTimePicker";
import { VideoPlayer } from "./components/VideoPlayer";
import { WebView } from "./components/WebView";
import { loadCrashReporter } from "./crash-reporter";
import { documentPicker } from "./document-picker";
import { deletePath, TEMPORARY_DIRECTORY } from "./file-system";
import { locationProvider } from "./location";
import { mediaPicker } from "./media-picker";
import { createNetworkMonitor } from "./network-monitor";
import { createNotifications } from "./notifications";
import { privateFiles } from "./private-files";
import { screenCapture } from "./screen-capture";
import { tokenStorage } from "./secure-storage";
import { shareSheet } from "./share-sheet";
import { speech } from "./speech";
import { hasOpenSystemActivity } from "./system-activity";
import { voiceRecorder } from "./voice-recorder";

const HAPTIC_TYPES = {
  selection: "selection",
  impact: "impactMedium",
  success: "notificationSuccess",
  error: "notificationError"
} as const;

function getDeviceName(): string {
  if (OperatingSystem.OS === "android") {
    const { Manufacturer, Model } = OperatingSystem.constants;
    return `${Manufacturer} ${Model}`;
  }
  return OperatingSystem.OS === "ios" && OperatingSystem.isPad
    ? "iPad"
    : "iPhone";
}

/** The storage is opened separately, because that can fail and be retried. */
export async function createNativePlatform(
  taps: TapDispatcher
): Promise<Omit<Platform, "storage">> {
  const crashReporter = await loadCrashReporter();
  await deletePath(TEMPORARY_DIRECTORY).catch(error =>
    crashReporter.reportError(error)
  );
  return {
    appVersion: getVersion(),
    tokenStorage,
    createNetworkMonitor,
    device: createDeviceInfo(getDeviceName()),
    hasOpenSystemActivity,
    setColorScheme: scheme =>
      Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
    files: privateFiles,
    documentPicker,
    mediaPicker,
    screenCapture,
    cameraRoll,
    voiceRecorder,
    audioPlayer,
    speech,
    location: locationProvider,
    biometrics,
    notifications: createNotifications(taps),
    shareSheet,
    clipboard: { copyText: text => Clipboard.setString(text) },
    haptics: {
      playEffect: effect => HapticFeedback.trigger(HAPTIC_TYPES[effect])
    },
    links: createSystemLinks(() => Linking.openSettings()),
    crashReporter,
    components: {
      WebView,
      VideoPlayer,
      DateTimePicker,
      dateTimePickerPresentation:
        OperatingSystem.OS === "android" ? "dialog" : "inline",
      ComposerTextInput
    }
  };
}
