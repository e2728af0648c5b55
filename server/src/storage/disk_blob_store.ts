import { constants, copyFile, mkdir, open, rename, rm } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import type { Readable } from "node:stream";
import type { ByteRange } from "../binary_body";
import type { BlobKey, BlobStore } from "./blob_store";
import { PRIVATE_DIRECTORY_MODE, statFileIfExists } from "./file_system";

async function syncPath(path: string): Promise<void> {
  const handle = await open(path, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Stores each variant at `blobs/<first two digits>/<sha256>/<variant>`. */
export class DiskBlobStore implements BlobStore {
  private readonly rootDirectory: string;

  constructor(dataDirectory: string) {
    this.rootDirectory = resolve(dataDirectory, "blobs");
  }

  async putFile(key: BlobKey, sourcePath: string): Promise<void> {
    const directory = this.getDirectory(key.sha256);
    await syncPath(sourcePath);
    await mkdir(directory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
    await rename(sourcePath, this.getPath(key));
    // A new directory entry is durable only once its parent is synced.
    await Promise.all(
      [
        directory,
        dirname(directory),
        this.rootDirectory,
        dirname(this.rootDirectory)
      ].map(syncPath)
    );
  }

  async getSize(key: BlobKey): Promise<number | null> {
    return (await statFileIfExists(this.getPath(key)))?.size ?? null;
  }

  async openStream(key: BlobKey, range?: ByteRange): Promise<Readable> {
    const handle = await open(this.getPath(key), "r");
    return handle.createReadStream(range);
  }

  copyToFile(key: BlobKey, destinationPath: string): Promise<void> {
    return copyFile(
      this.getPath(key),
      destinationPath,
      constants.COPYFILE_FICLONE
    );
  }

  deleteVariants(sha256: string): Promise<void> {
    return rm(this.getDirectory(sha256), { recursive: true, force: true });
  }

  private getDirectory(sha256: string): string {
    return join(this.rootDirectory, sha256.slice(0, 2), sha256);
  }

  private getPath({ sha256, variant }: BlobKey): string {
    return join(this.getDirectory(sha256), variant);
  }
}
