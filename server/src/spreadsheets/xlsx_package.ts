import { BYTES_PER_MEGABYTE } from "@chancery/shared";
import { SaxesParser } from "saxes";
import yauzl, { type Entry } from "yauzl";
import { createStaffFileError } from "./staff_file_error";

/** A sheet of 50,000 rows and 30 columns unpacks to about 70 MB. */
const MAX_UNPACKED_BYTES = 100 * BYTES_PER_MEGABYTE;
const MAX_ENTRY_COUNT = 10_000;

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  /** The text directly inside the element. */
  text: string;
  parent: XmlElement | undefined;
}

/** Calls `visit` for each element of a part, children before their parent. An absent part has no elements. */
export type VisitPart = (
  partName: string,
  visit: (element: XmlElement) => void
) => Promise<void>;

async function visitElements(
  chunks: AsyncIterable<string>,
  visit: (element: XmlElement) => void
): Promise<void> {
  let current: XmlElement | undefined;
  const appendText = (text: string): void => {
    if (current) current.text += text;
  };
  const parser = new SaxesParser();
  parser.on("opentag", ({ name, attributes }) => {
    const localName = name.slice(name.indexOf(":") + 1);
    current = { name: localName, attributes, text: "", parent: current };
  });
  parser.on("text", appendText);
  parser.on("cdata", appendText);
  parser.on("closetag", () => {
    if (current) visit(current);
    current = current?.parent;
  });
  for await (const chunk of chunks) parser.write(chunk);
  parser.close();
}

/** yauzl fails as soon as an entry exceeds its declared size, so the declared sizes bound the work. */
export async function openXlsxPackage(bytes: Buffer): Promise<VisitPart> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const entriesByName = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (
      unpackedBytes > MAX_UNPACKED_BYTES ||
      archive.entryCount > MAX_ENTRY_COUNT
    ) {
      throw createStaffFileError("staff_file_too_large");
    }
    entriesByName.set(entry.fileName.toLowerCase(), entry);
  }

  return async (partName, visit) => {
    const entry = entriesByName.get(partName.toLowerCase());
    if (!entry) return;
    const stream = await archive.openReadStreamPromise(entry);
    await visitElements(stream.setEncoding("utf8"), visit);
  };
}
