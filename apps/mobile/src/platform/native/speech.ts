import { Platform, type EventSubscription } from "react-native";
import Tts from "react-native-tts";
import type { SpeechSynthesizer } from "../audio";
import { ExclusiveOutput, type OutputTask } from "../common/exclusive-output";

/** Android refuses an utterance of more than 4,000 UTF-16 units. A part ends at a sentence's end where there is one. */
const UTTERANCE_PATTERN =
  /[^]{1,1900}$|[^]{1,1900}(?:[。！？\n]|[.!?] )|[^]{1,1900}/gu;

const output = new ExclusiveOutput("speech");

function createSpeechTask(text: string, language: string): OutputTask {
  const utterances = text.trim().match(UTTERANCE_PATTERN) ?? [];
  const subscriptions: EventSubscription[] = [];
  let remainingCount = utterances.length;
  return {
    async start({ onEnd, onError }) {
      if (remainingCount === 0) return onEnd();
      await Tts.getInitStatus();
      await Tts.setIgnoreSilentSwitch("ignore");
      await Tts.setDefaultLanguage(language);
      subscriptions.push(
        Tts.addListener("tts-finish", () => {
          remainingCount -= 1;
          if (remainingCount === 0) onEnd();
        })
      );
      // iOS has no such event, and reports a subscription to it as an error.
      if (Platform.OS === "android") {
        subscriptions.push(Tts.addListener("tts-error", onError));
      }
      // `speak` returns a promise, although its types say otherwise.
      for (const utterance of utterances) {
        await Promise.resolve(Tts.speak(utterance));
      }
    },
    async stop() {
      for (const subscription of subscriptions) subscription.remove();
      if (remainingCount > 0) await Tts.stop(false);
    }
  };
}

export const speech: SpeechSynthesizer = {
  speakText: (text, { language, signal }) =>
    output.runTask(createSpeechTask(text, language), signal)
};
