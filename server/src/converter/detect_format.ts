/** `ole` is the container of doc, xls and ppt, and of password-protected docx, xlsx and pptx. */
type ContentFormat = "pdf" | "zip" | "ole" | "rtf" | "image" | "text";

const HEADER_BYTES = 1024;

const SIGNATURES: [prefix: string, format: ContentFormat][] = [
  ["%PDF-", "pdf"],
  ["PK\x03\x04", "zip"],
  ["\xD0\xCF\x11\xE0", "ole"],
  ["{\\rtf", "rtf"],
  ["\xFF\xD8\xFF", "image"],
  ["\x89PNG", "image"],
  ["GIF87a", "image"],
  ["GIF89a", "image"],
  ["II*\0", "image"],
  ["MM\0*", "image"]
];

/** Uses only the content: one conversion serves every name under which the same bytes are stored. */
export function detectFormat(bytes: Buffer): ContentFormat {
  const header = bytes.toString("latin1", 0, HEADER_BYTES);
  const signature = SIGNATURES.find(([prefix]) => header.startsWith(prefix));
  if (signature) return signature[1];
  if (/^RIFF.{4}WEBP/s.test(header)) return "image";
  // Readers accept bytes before a PDF's signature, and some gateways add them.
  return /%PDF-\d.*\d 0 obj/s.test(header) ? "pdf" : "text";
}
