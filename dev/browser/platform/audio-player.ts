import type { AudioPlayer, PrivateFiles } from "@chancery/mobile/platform";
import { ExclusiveOutput } from "@chancery/mobile/platform/common";

export function createAudioPlayer(files: PrivateFiles): AudioPlayer {
  const output = new ExclusiveOutput("playback");
  return {
    playFile(file, { onProgress, signal } = {}) {
      const audio = new Audio();
      return output.runTask(
        {
          async start({ onEnd, onError }) {
            audio.onended = onEnd;
            audio.onerror = onError;
            audio.ontimeupdate = () => onProgress?.(audio.currentTime * 1000);
            audio.src = await files.getFileUri(file);
            await audio.play();
          },
          stop() {
            audio.ontimeupdate = null;
            audio.pause();
          }
        },
        signal
      );
    }
  };
}
