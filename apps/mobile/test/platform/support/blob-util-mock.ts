import { mkdtempSync, existsSync } from "node:fs";
import * as nodeFs from "node:fs/promises";
import { tmpdir } from "node:os";

export const deviceDirectory = mkdtempSync(`${tmpdir()}/chancery-device-`);

afterAll(() => nodeFs.rm(deviceDirectory, { recursive: true }));

async function assertMissing(path: string) {
  if (existsSync(path)) throw Object.assign(new Error(), { code: "EEXIST" });
}

/** react-native-blob-util on the real file system, with the stricter platform's behaviour for each call. */
export const blobUtilMock = {
  config: jest.fn(),
  wrap: (path: string) => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    dirs: {
      DocumentDir: `${deviceDirectory}/documents`,
      CacheDir: `${deviceDirectory}/cache`
    },
    exists: async (path: string) => existsSync(path),
    stat: nodeFs.stat,
    readFile: nodeFs.readFile,
    writeFile: nodeFs.writeFile,
    cp: nodeFs.copyFile,
    unlink: (path: string) => nodeFs.rm(path, { recursive: true }),
    mkdir: (path: string) =>
      assertMissing(path).then(() => nodeFs.mkdir(path, { recursive: true })),
    mv: (source: string, target: string) =>
      assertMissing(target).then(() => nodeFs.rename(source, target)),
    async slice(source: string, target: string, start: number, end: number) {
      const bytes = await nodeFs.readFile(source);
      await nodeFs.writeFile(target, bytes.subarray(start, end));
    },
    async lstat(directory: string) {
      const entries = [];
      for (const filename of await nodeFs.readdir(directory)) {
        const { size, mtimeMs } = await nodeFs.stat(`${directory}/${filename}`);
        entries.push({ filename, size: `${size}`, lastModified: `${mtimeMs}` });
      }
      return entries;
    }
  }
};
