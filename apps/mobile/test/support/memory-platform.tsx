import {
  ManualNetwork,
  MemoryStorage,
  MemoryTokenStorage
} from "@chancery/test/support/memory_device";
import { TextInput, View } from "react-native";
import type { Platform, PlatformComponents } from "../../src/platform";
import { MemoryFiles } from "./memory-files";
import { MemoryNotifications } from "./memory-notifications";

/** Each renders a host element with its props, so a test finds it by label and fires its events. */
const components: PlatformComponents = {
  WebView: ({ ref, ...props }) => <View {...props} />,
  VideoPlayer: props => <View {...props} />,
  DateTimePicker: ({ accessibilityLabel, value, onChange }) => (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  ),
  dateTimePickerPresentation: "inline",
  ComposerTextInput: ({ onSend, ...props }) => (
    <TextInput {...props} multiline />
  )
};

function createMediaAbilities(files: MemoryFiles) {
  const createImage = async () => ({
    kind: "image" as const,
    file: files.addFile("image.png", "image/png"),
    width: 400,
    height: 300
  });
  const createVideo = async () => ({
    kind: "video" as const,
    file: files.addFile("video.mp4", "video/mp4"),
    width: 400,
    height: 300,
    durationMs: 5000,
    thumbnail: await createImage()
  });
  const createVoiceClip = async () => ({
    file: files.addFile("voice.m4a", "audio/mp4"),
    durationMs: 3000,
    levels: Array(30).fill(0.5)
  });
  return {
    documentPicker: {
      pickDocuments: jest.fn(async () => [
        files.addFile("report.pdf", "application/pdf")
      ])
    },
    mediaPicker: {
      takePhoto: jest.fn(createImage),
      recordVideo: jest.fn(createVideo),
      pickFromLibrary: jest.fn(async () => [await createImage()])
    },
    screenCapture: {
      captureScreen: jest.fn(createImage),
      cropImage: jest.fn(createImage)
    },
    voiceRecorder: {
      startRecording: jest.fn(async () => ({
        finishRecording: createVoiceClip,
        discardRecording: async () => {}
      }))
    }
  };
}

/**
 * A phone on which every ability succeeds. Abilities are Jest mocks, so a test can assert a call
 * or set an outcome: `platform.location.getCurrentFix.mockRejectedValue(new DeviceError(…))`.
 */
export function createMemoryPlatform<
  Overrides extends Partial<Platform & { files: MemoryFiles }>
>(overrides = {} as Overrides) {
  const files = overrides.files ?? new MemoryFiles();
  const network = new ManualNetwork();
  const createAsyncMock = () => jest.fn().mockResolvedValue(undefined);
  const platform = {
    appVersion: "1.2.3",
    presetServerUrl: "https://chancery.example",
    storage: new MemoryStorage(),
    tokenStorage: new MemoryTokenStorage(),
    createNetworkMonitor: () => network,
    device: {
      name: "Test phone",
      getLanguageTag: jest.fn(() => "en-GB"),
      getTimeZoneId: jest.fn(() => "UTC")
    },
    files,
    ...createMediaAbilities(files),
    cameraRoll: { saveFile: createAsyncMock() },
    audioPlayer: { playFile: createAsyncMock() },
    speech: { speakText: createAsyncMock() },
    location: {
      getCurrentFix: jest.fn(async () => ({
        latitude: 31.2304,
        longitude: 121.4737,
        accuracyMeters: 10,
        isMocked: false
      }))
    },
    biometrics: {
      getBiometryType: jest.fn().mockResolvedValue(null),
      verifyUser: createAsyncMock()
    },
    notifications: new MemoryNotifications(),
    shareSheet: { shareFile: createAsyncMock(), shareText: createAsyncMock() },
    clipboard: { copyText: jest.fn() },
    haptics: { playEffect: jest.fn() },
    links: {
      openSettings: createAsyncMock(),
      dialNumber: createAsyncMock(),
      openWebPage: createAsyncMock()
    },
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    components
  } satisfies Platform;
  return { ...platform, network, ...overrides };
}
