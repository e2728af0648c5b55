import Sound from "react-native-nitro-sound";
import { AUDIO_PROGRESS_INTERVAL_MS, type AudioPlayer } from "../audio";
import { ExclusiveOutput } from "../common/exclusive-output";
import { privateFiles } from "./private-files";

const output = new ExclusiveOutput("playback");

export const audioPlayer: AudioPlayer = {
  playFile: (file, { onProgress, signal } = {}) =>
    output.runTask(
      {
        async start({ onEnd }) {
          Sound.setSubscriptionDuration(AUDIO_PROGRESS_INTERVAL_MS / 1000);
          Sound.addPlayBackListener(event =>
            onProgress?.(event.currentPosition)
          );
          Sound.addPlaybackEndListener(onEnd);
          await Sound.startPlayer(await privateFiles.getFileUri(file));
        },
        async stop() {
          Sound.removePlayBackListener();
          Sound.removePlaybackEndListener();
          await Sound.stopPlayer();
        }
      },
      signal
    )
};
