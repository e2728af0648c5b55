import type {
  ClientOptions,
  KeyValueStorage,
  NetworkMonitor,
  TokenStorage,
  UserSession
} from "@chancery/client";
import type { AudioPlayer, SpeechSynthesizer, VoiceRecorder } from "./audio";
import type { Biometrics } from "./biometrics";
import type { PlatformComponents } from "./components";
import type { DocumentPicker, PrivateFiles } from "./files";
import type { LocationProvider } from "./location";
import type { CameraRoll, MediaPicker, ScreenCapture } from "./media";
import type { Notifications } from "./notifications";
import type { PushService } from "./push-service";
import type {
  Clipboard,
  CrashReporter,
  DeviceInfo,
  Haptics,
  ShareSheet,
  SystemLinks
} from "./system";

/** Everything that the app needs from its device. The entry point injects it. */
export interface Platform extends Pick<
  ClientOptions,
  "openSocket" | "httpAdapter"
> {
  appVersion: string;
  /** Without it, the app asks the user for the server's address. */
  presetServerUrl?: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  /** Call it once per server address: a new monitor replaces the previous one. */
  createNetworkMonitor: (serverUrl: string) => NetworkMonitor;
  createPushService?: (session: UserSession) => PushService;
  device: DeviceInfo;
  /** Whether a picker, the camera or a permission dialog that the app opened has put it in the background. */
  hasOpenSystemActivity?: () => boolean;
  /** Applies the theme to what the system draws in the app, such as dialogs and scroll indicators. */
  setColorScheme?: (scheme: "light" | "dark" | "system") => void;
  files: PrivateFiles;
  documentPicker: DocumentPicker;
  mediaPicker: MediaPicker;
  screenCapture: ScreenCapture;
  cameraRoll: CameraRoll;
  voiceRecorder: VoiceRecorder;
  audioPlayer: AudioPlayer;
  speech: SpeechSynthesizer;
  location: LocationProvider;
  biometrics: Biometrics;
  notifications: Notifications;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  haptics: Haptics;
  links: SystemLinks;
  crashReporter: CrashReporter;
  components: PlatformComponents;
}

export interface AppProps {
  platform: Platform;
  /** Set if the encrypted storage could not be opened. The app then offers only a retry. */
  onRetryLaunch?: () => Promise<void>;
}
