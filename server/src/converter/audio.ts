import { readFile } from "node:fs/promises";
import {
  ADTS,
  BufferSource,
  FLAC,
  Input,
  MP3,
  MP4,
  OGG,
  WAVE,
  WEBM
} from "mediabunny";

// Phones record MP4, and browsers WebM. ALL_FORMATS would add playlists, which refer to other files.
const AUDIO_FORMATS = [MP4, WEBM, WAVE, OGG, FLAC, MP3, ADTS];

/** Reads the packets' timestamps, because a header can state any duration. 0 for bytes without readable audio. */
export async function measureAudioDurationMs(path: string): Promise<number> {
  const source = new BufferSource(await readFile(path));
  const seconds = await new Input({ source, formats: AUDIO_FORMATS })
    .computeDuration()
    .catch(() => 0);
  return seconds * 1000;
}
