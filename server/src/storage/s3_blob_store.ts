import { createWriteStream } from "node:fs";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { Client, S3Error, type BucketItem } from "minio";
import type { ByteRange } from "../binary_body";
import type { BlobKey, BlobStore } from "./blob_store";

// minio buffers one part per upload in memory, and its default is 64 MB.
const PART_SIZE_BYTES = 5 * 1024 * 1024;

function getObjectPrefix(sha256: string): string {
  return `blobs/${sha256.slice(0, 2)}/${sha256}/`;
}

function getObjectName({ sha256, variant }: BlobKey): string {
  return getObjectPrefix(sha256) + variant;
}

/** Uses the disk store's layout, so copying `DATA_DIR/blobs` into the bucket migrates a server. */
class S3BlobStore implements BlobStore {
  constructor(
    private readonly client: Client,
    private readonly bucket: string
  ) {}

  async putFile(key: BlobKey, sourcePath: string): Promise<void> {
    await this.client.fPutObject(this.bucket, getObjectName(key), sourcePath);
  }

  async getSize(key: BlobKey): Promise<number | null> {
    try {
      return (await this.client.statObject(this.bucket, getObjectName(key)))
        .size;
    } catch (error) {
      if (error instanceof S3Error && error.code === "NotFound") return null;
      throw error;
    }
  }

  openStream(key: BlobKey, range?: ByteRange): Promise<Readable> {
    const name = getObjectName(key);
    return range
      ? this.client.getPartialObject(
          this.bucket,
          name,
          range.start,
          range.end - range.start + 1
        )
      : this.client.getObject(this.bucket, name);
  }

  async copyToFile(key: BlobKey, destinationPath: string): Promise<void> {
    await pipeline(
      await this.openStream(key),
      createWriteStream(destinationPath)
    );
  }

  async deleteVariants(sha256: string): Promise<void> {
    const objects = (await this.client
      .listObjectsV2(this.bucket, getObjectPrefix(sha256), true)
      .toArray()) as BucketItem[];
    for (const { name } of objects) {
      if (name) await this.client.removeObject(this.bucket, name);
    }
  }
}

/** `s3Url` is `https://ACCESS_KEY:SECRET_KEY@host/bucket?region=name`. A missing bucket is created. */
export async function openS3BlobStore(s3Url: string): Promise<BlobStore> {
  const url = new URL(s3Url);
  const bucket = url.pathname.slice(1);
  const client = new Client({
    endPoint: url.hostname,
    port: url.port ? Number(url.port) : undefined,
    useSSL: url.protocol === "https:",
    accessKey: decodeURIComponent(url.username),
    secretKey: decodeURIComponent(url.password),
    region: url.searchParams.get("region") ?? "us-east-1",
    partSize: PART_SIZE_BYTES
  });
  try {
    if (!(await client.bucketExists(bucket))) await client.makeBucket(bucket);
  } catch (error) {
    throw new Error(
      `Cannot open bucket "${bucket}" at ${url.host} (S3_URL): ${String(error)}`,
      { cause: error }
    );
  }
  return new S3BlobStore(client, bucket);
}
