import { strFromU8, unzipSync, type Unzipped } from "fflate";
import { DocumentError } from "./document_error";
import { MAX_UNPACKED_BYTES } from "./limits";
import { extractPartText, extractSharedStrings } from "./office_xml";

const SHARED_STRINGS_PART = "xl/sharedStrings.xml";
const MANIFEST_PART = "META-INF/manifest.xml";

/** The parts that hold text, in reading order. */
const TEXT_PART_PATTERNS = [
  /^word\/header\d*\.xml$/,
  /^word\/document\d*\.xml$/,
  /^word\/(footnotes|endnotes)\.xml$/,
  /^word\/footer\d*\.xml$/,
  /^(xl\/worksheets|ppt\/slides)\/[^/]+\.xml$/,
  /^(word|xl|ppt)\/(charts\/chart|diagrams\/data|drawings\/drawing)\d*\.xml$/,
  /^ppt\/notesSlides\/[^/]+\.xml$/,
  /^(content|styles)\.xml$/,
  /^Object \d+\/content\.xml$/
];

const naturalOrder = new Intl.Collator("en", { numeric: true });

/** fflate never inflates a part beyond its declared size, so the declared sizes bound memory. */
function unpackParts(bytes: Buffer): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw new DocumentError("too_large");
      }
      return (
        [SHARED_STRINGS_PART, MANIFEST_PART].includes(name) ||
        TEXT_PART_PATTERNS.some(pattern => pattern.test(name))
      );
    }
  });
}

/** Drops empty lines and trailing empty cells, and draws a bar between the other cells. */
function formatLines(partText: string): string {
  return partText
    .split("\n")
    .map(line => line.trimEnd().replace(/ ?\t/g, " | "))
    .filter(line => line !== "")
    .join("\n");
}

function extractArchiveText(parts: Unzipped): string {
  const readPart = (name: string): string =>
    strFromU8(parts[name] ?? new Uint8Array());
  if (readPart(MANIFEST_PART).includes("encryption-data")) {
    throw new DocumentError("locked");
  }

  const names = Object.keys(parts).sort(naturalOrder.compare);
  const textPartNames = TEXT_PART_PATTERNS.flatMap(pattern =>
    names.filter(name => pattern.test(name))
  );
  if (textPartNames.length === 0) throw new DocumentError("damaged");

  const sharedStringsXml = readPart(SHARED_STRINGS_PART);
  const sharedStrings = sharedStringsXml
    ? extractSharedStrings(sharedStringsXml)
    : [];
  return textPartNames
    .map(name => formatLines(extractPartText(readPart(name), sharedStrings)))
    .filter(text => text !== "")
    .join("\n\n");
}

/** All text of a docx, xlsx, pptx, odt, ods or odp file. */
export function extractOfficeText(bytes: Buffer): string {
  try {
    return extractArchiveText(unpackParts(bytes));
  } catch (error) {
    throw error instanceof DocumentError ? error : new DocumentError("damaged");
  }
}
