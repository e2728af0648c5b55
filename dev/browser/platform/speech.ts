import type { SpeechSynthesizer } from "@chancery/mobile/platform";
import { ExclusiveOutput } from "@chancery/mobile/platform/common";

const output = new ExclusiveOutput("speech");

export const speech: SpeechSynthesizer = {
  speakText: (text, { language, signal }) =>
    output.runTask(
      {
        start({ onEnd, onError }) {
          const utterance = new SpeechSynthesisUtterance(text);
          utterance.lang = language;
          utterance.onend = onEnd;
          utterance.onerror = onError;
          speechSynthesis.speak(utterance);
        },
        stop: () => speechSynthesis.cancel()
      },
      signal
    )
};
