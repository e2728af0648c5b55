import Tts from "react-native-tts";
import { speech } from "../../src/platform/native/speech";

jest.mock("react-native-tts", () => ({
  getInitStatus: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  setDefaultLanguage: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  speak: jest.fn(),
  stop: jest.fn()
}));

const tts = jest.mocked(Tts);
const options = { language: "zh-CN" };

function finishUtterance() {
  tts.addListener.mock.calls.find(([type]) => type === "tts-finish")[1]();
}

async function listUtterances(text: string) {
  tts.speak.mockImplementation(finishUtterance);
  await speech.speakText(text, options);
  return tts.speak.mock.calls.map(([utterance]) => utterance);
}

beforeEach(() => jest.clearAllMocks());

test("a short text is one utterance", async () => {
  expect(await listUtterances("Leave. 3.5 days")).toEqual(["Leave. 3.5 days"]);
});

test("a long text is split between sentences", async () => {
  const sentence = `${"文".repeat(1500)}。`;
  expect(await listUtterances(sentence.repeat(3))).toEqual(
    Array(3).fill(sentence)
  );
});

test("a text without punctuation stays under Android's limit", async () => {
  const text = "𠮷".repeat(5000);
  const utterances = await listUtterances(text);
  expect(utterances.join("")).toBe(text);
  expect(utterances.every(({ length }) => length < 4000)).toBe(true);
});

test("an abort stops the speech", async () => {
  const controller = new AbortController();
  tts.speak.mockImplementation(() => controller.abort());
  await expect(
    speech.speakText("text", { ...options, signal: controller.signal })
  ).rejects.toMatchObject({ reason: "cancelled" });
  expect(tts.stop).toHaveBeenCalledWith(false);
});

test("speech is unavailable without an engine", async () => {
  tts.getInitStatus.mockRejectedValueOnce({ code: "no_engine" });
  await expect(speech.speakText("text", options)).rejects.toMatchObject({
    reason: "unavailable"
  });
});
