import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { TextChunk } from "./tasks";

const CHUNKS_PER_FILE = 50;

/** Chunks reach the server in small files. As one message, a long document's would block its event loop. */
export async function writeChunkFiles(
  directory: string,
  chunks: TextChunk[]
): Promise<string[]> {
  const paths: string[] = [];
  for (let offset = 0; offset < chunks.length; offset += CHUNKS_PER_FILE) {
    const path = join(directory, `chunks-${offset}.json`);
    await writeFile(
      path,
      JSON.stringify(chunks.slice(offset, offset + CHUNKS_PER_FILE))
    );
    paths.push(path);
  }
  return paths;
}

export async function readChunkFile(path: string): Promise<TextChunk[]> {
  return JSON.parse(await readFile(path, "utf8")) as TextChunk[];
}
