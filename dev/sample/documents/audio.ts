const SAMPLE_RATE_HZ = 8000;
const TONE_HZ = 880;
const DURATION_SECONDS = 6;
const BEEP_SECONDS = 0.15;
const HEADER_BYTES = 44;

/** The RIFF header of `dataBytes` of 8-bit mono PCM. */
function createWavHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write("RIFF", 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per frame
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write("data", 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** A WAV file with one beep a second. */
export function generateWav(): Buffer {
  const samples = Uint8Array.from(
    { length: SAMPLE_RATE_HZ * DURATION_SECONDS },
    (_value, index) => {
      const seconds = index / SAMPLE_RATE_HZ;
      const amplitude = seconds % 1 < BEEP_SECONDS ? 30 : 0;
      return 128 + amplitude * Math.sin(2 * Math.PI * TONE_HZ * seconds);
    }
  );
  return Buffer.concat([createWavHeader(samples.length), samples]);
}
