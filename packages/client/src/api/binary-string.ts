// Engines limit the number of arguments of a call.
const CHUNK_BYTES = 8192;

/** One character for each byte, as `btoa` expects. */
export function convertToBinaryString(buffer: ArrayBuffer): string {
  const bytes = new Uint8Array(buffer);
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    chunks.push(
      String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTES))
    );
  }
  return chunks.join("");
}
