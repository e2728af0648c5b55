import { DeviceError, type Platform } from "@chancery/mobile/platform";
import {
  createDeviceInfo,
  createSystemLinks
} from "@chancery/mobile/platform/common";
import { Vibration } from "react-native";
import { API_PATH } from "../../addresses";
import { version } from "../../package.json";
import { createLocalPushService } from "../../push/local-push-service";
import { ComposerTextInput } from "../components/ComposerTextInput";
import { DateTimePicker } from "../components/DateTimePicker";
import { VideoPlayer } from "../components/VideoPlayer";
import { WebView } from "../components/WebView";
import { createAudioPlayer } from "./audio-player";
import { BannerNotifications } from "./banner-notifications";
import { BrowserFiles } from "./browser-files";
import { createDocumentPicker } from "./document-picker";
import { locationProvider } from "./location";
import { createMediaPicker } from "./media-picker";
import { networkMonitor } from "./network-monitor";
import { createScreenCapture } from "./screen-capture";
import { clipboard, createCameraRoll, createShareSheet } from "./sharing";
import { speech } from "./speech";
import { claimTabId, storage, tokenStorage } from "./tab-storage";
import { createVoiceRecorder } from "./voice-recorder";

const VIBRATION_DURATION_MS = 10;

function playVibration(): void {
  // Chromium logs an error for a vibration that precedes the first tap.
  if (navigator.userActivation.hasBeenActive) {
    Vibration.vibrate(VIBRATION_DURATION_MS);
  }
}

function explainSiteSettings(): Promise<void> {
  alert("To change a permission, click the icon to the left of the address.");
  return Promise.resolve();
}

export async function createBrowserPlatform(): Promise<Platform> {
  const files = new BrowserFiles(await claimTabId());
  return {
    appVersion: version,
    presetServerUrl: location.origin + API_PATH,
    storage,
    tokenStorage,
    createNetworkMonitor: () => networkMonitor,
    createPushService: createLocalPushService,
    device: createDeviceInfo("Web browser"),
    files,
    documentPicker: createDocumentPicker(files),
    mediaPicker: createMediaPicker(files),
    screenCapture: createScreenCapture(files),
    cameraRoll: createCameraRoll(files),
    voiceRecorder: createVoiceRecorder(files),
    audioPlayer: createAudioPlayer(files),
    speech,
    location: locationProvider,
    biometrics: {
      getBiometryType: () => Promise.resolve(null),
      verifyUser: () =>
        Promise.reject(new DeviceError("biometrics", "unavailable"))
    },
    notifications: new BannerNotifications(),
    shareSheet: createShareSheet(files),
    clipboard,
    haptics: { playEffect: playVibration },
    links: createSystemLinks(explainSiteSettings),
    crashReporter: { setUserId: () => undefined, reportError: console.error },
    components: {
      WebView,
      VideoPlayer,
      DateTimePicker,
      dateTimePickerPresentation: "inline",
      ComposerTextInput
    }
  };
}
