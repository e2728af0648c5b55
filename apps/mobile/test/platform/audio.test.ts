import {
  createPrivateFile,
  readPrivateFile,
  setPermissionStatus
} from "./support/native-device";
import { readdirSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import Sound from "react-native-nitro-sound";
import { audioPlayer } from "../../src/platform/native/audio-player";
import { TEMPORARY_DIRECTORY } from "../../src/platform/native/file-system";
import { voiceRecorder } from "../../src/platform/native/voice-recorder";

jest.mock("react-native-nitro-sound", () => {
  const sound = {
    createSound: () => sound,
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    startPlayer: jest.fn(),
    stopPlayer: jest.fn(),
    addPlayBackListener: jest.fn(),
    removePlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    removePlaybackEndListener: jest.fn()
  };
  return sound;
});

const sound = jest.mocked(Sound);

beforeEach(() => {
  sound.startRecorder.mockImplementation(path => writeFile(path, "audio"));
});

test("a finished recording has its file, duration and levels", async () => {
  const recording = await voiceRecorder.startRecording(jest.fn());
  const [reportProgress] = sound.addRecordBackListener.mock.lastCall;
  reportProgress({ currentPosition: 100, currentMetering: -160 });
  reportProgress({ currentPosition: 200, currentMetering: -30 });
  const clip = await recording.finishRecording();
  expect(clip).toMatchObject({ durationMs: 200, levels: [0, 0.5] });
  expect(readPrivateFile(clip.file)).toBe("audio");
});

test("discarding deletes the file even if the recorder fails to stop", async () => {
  sound.stopRecorder.mockRejectedValueOnce(new Error("stop failed"));
  await (await voiceRecorder.startRecording(jest.fn())).discardRecording();
  expect(readdirSync(TEMPORARY_DIRECTORY)).toEqual([]);
});

test("recording needs the microphone permission", async () => {
  setPermissionStatus("denied");
  await expect(voiceRecorder.startRecording(jest.fn())).rejects.toMatchObject({
    ability: "microphone",
    reason: "denied"
  });
});

test("a busy microphone is unavailable", async () => {
  sound.startRecorder.mockRejectedValue(new Error("start failed"));
  await expect(voiceRecorder.startRecording(jest.fn())).rejects.toMatchObject({
    reason: "unavailable"
  });
});

test("playback reports its position and resolves at the end", async () => {
  sound.startPlayer.mockImplementation(async () => {
    sound.addPlayBackListener.mock.lastCall[0]({ currentPosition: 300 });
    sound.addPlaybackEndListener.mock.lastCall[0]();
  });
  const onProgress = jest.fn();
  await audioPlayer.playFile(await createPrivateFile(), { onProgress });
  expect(onProgress).toHaveBeenCalledWith(300);
});

test("an abort stops the player", async () => {
  const controller = new AbortController();
  sound.startPlayer.mockImplementation(async () => controller.abort());
  await expect(
    audioPlayer.playFile(await createPrivateFile(), {
      signal: controller.signal
    })
  ).rejects.toMatchObject({ reason: "cancelled" });
  expect(sound.stopPlayer).toHaveBeenCalled();
});

test("a clip that cannot be decoded is unavailable", async () => {
  sound.startPlayer.mockRejectedValue(new Error("prepare failed"));
  await expect(
    audioPlayer.playFile(await createPrivateFile())
  ).rejects.toMatchObject({ ability: "playback", reason: "unavailable" });
});
