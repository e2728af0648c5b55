import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  HoldToTalkButton,
  RecordingPill,
  useVoiceRecorder
} from "../src/features/files";
import { DeviceError } from "../src/platform";
import { pressButton } from "./support/render-app";
import { renderScreen } from "./support/render-screen";

async function renderRecorder() {
  const onRecorded = jest.fn();
  function Recorder() {
    const recorder = useVoiceRecorder(onRecorded);
    return (
      <>
        <RecordingPill recorder={recorder} />
        <HoldToTalkButton recorder={recorder} />
      </>
    );
  }
  const { platform } = await renderScreen(Recorder);
  const { startRecording } = platform.voiceRecorder;
  const clip = { file: {}, durationMs: 60_080, levels: Array(600).fill(0.5) };
  const recording = {
    finishRecording: jest.fn(async () => clip),
    discardRecording: jest.fn()
  };
  startRecording.mockResolvedValue(recording);
  const button = await screen.findByRole("button", { name: "Hold to talk" });

  return {
    platform,
    onRecorded,
    recording,
    sendTouch: (eventName, nativeEvent) =>
      act(async () => void fireEvent(button, eventName, { nativeEvent })),
    activateButton: () =>
      act(async () => fireEvent(button, "accessibilityAction")),
    reportDuration: durationMs =>
      act(async () =>
        startRecording.mock.lastCall[0]({ durationMs, level: 0.5 })
      )
  };
}

async function holdButton(durationMs: number) {
  const recorder = await renderRecorder();
  await recorder.sendTouch("responderGrant", { pageX: 300, timestamp: 0 });
  await recorder.reportDuration(durationMs);
  return {
    ...recorder,
    releaseButton: (pageX = 300) =>
      recorder.sendTouch("responderRelease", { pageX, timestamp: durationMs })
  };
}

test("releasing the button delivers the clip", async () => {
  const { releaseButton, onRecorded } = await holdButton(3000);
  await releaseButton();
  expect(onRecorded).toHaveBeenCalledTimes(1);
});

test("sliding left discards the recording", async () => {
  const { releaseButton, recording } = await holdButton(3000);
  await releaseButton(100);
  expect(recording.discardRecording).toHaveBeenCalled();
  expect(recording.finishRecording).not.toHaveBeenCalled();
});

test("a recording that is too short is discarded with a hint", async () => {
  const { releaseButton, recording } = await holdButton(400);
  await releaseButton();
  await screen.findByText(/too short/);
  expect(recording.discardRecording).toHaveBeenCalled();
});

test("the microphone stops at 60 s and the clip waits for the release", async () => {
  const { releaseButton, recording, onRecorded } = await holdButton(60_000);
  expect(recording.finishRecording).toHaveBeenCalledTimes(1);
  expect(onRecorded).not.toHaveBeenCalled();
  await releaseButton();
  expect(onRecorded.mock.lastCall[0].durationMs).toBe(60_000);
});

test("an interrupted recording is kept until the user decides", async () => {
  const { sendTouch, onRecorded } = await holdButton(3000);
  await sendTouch("responderTerminate", {});
  await screen.findByRole("button", { name: "Finish recording" });
  expect(onRecorded).not.toHaveBeenCalled();
});

test("a screen reader starts and finishes a recording by activating the button", async () => {
  const { activateButton, reportDuration, onRecorded } = await renderRecorder();
  await activateButton();
  await reportDuration(3000);
  await activateButton();
  expect(onRecorded).toHaveBeenCalledTimes(1);
});

test("a release during the permission prompt leaves the microphone off", async () => {
  const { platform, sendTouch, recording } = await renderRecorder();
  let grantPermission;
  platform.voiceRecorder.startRecording.mockReturnValue(
    new Promise(resolve => (grantPermission = resolve))
  );
  await sendTouch("responderGrant", { pageX: 300, timestamp: 0 });
  await sendTouch("responderRelease", { pageX: 300, timestamp: 1000 });
  grantPermission(recording);
  await waitFor(() => expect(recording.discardRecording).toHaveBeenCalled());
});

test("a denied microphone links to the settings", async () => {
  const { platform, activateButton } = await renderRecorder();
  platform.voiceRecorder.startRecording.mockRejectedValue(
    new DeviceError("microphone", "denied")
  );
  await activateButton();
  await pressButton("Open settings");
  expect(platform.links.openSettings).toHaveBeenCalled();
});
