import { readFileSync } from "node:fs";
import { init } from "@embedpdf/pdfium";
import { DocumentError } from "./document_error";
import { FALLBACK_FONT_PATH } from "./fonts";

/** The part of Emscripten's module that is used here. `HEAPU8` is replaced when memory grows. */
interface WasmRuntime {
  HEAPU8: Uint8Array;
  addFunction(
    callback: (...parameters: number[]) => number | void,
    signature: string
  ): number;
}

// Shift JIS, Hangul, GB2312 and Big5.
const CJK_CHARSETS = [128, 129, 134, 136];
const FALLBACK_FONT_HANDLE = 1;
const NULL_POINTER = 0;

export const pdfium = await init({});
const runtime = pdfium.pdfium as unknown as WasmRuntime;

function allocateMemory(byteCount: number): number {
  const pointer = pdfium.pdfium.wasmExports.malloc(byteCount);
  if (pointer === NULL_POINTER) throw new DocumentError("too_large");
  return pointer;
}

export function freeMemory(pointer: number): void {
  pdfium.pdfium.wasmExports.free(pointer);
}

/** Returns a pointer that the caller must free. */
export function copyToWasm(bytes: Uint8Array): number {
  const pointer = allocateMemory(bytes.length);
  runtime.HEAPU8.set(bytes, pointer);
  return pointer;
}

/** Passes `writeOutput` a temporary buffer, and returns a copy of what it wrote. */
export function readFromWasm(
  byteCount: number,
  writeOutput: (pointer: number) => void
): Buffer {
  const pointer = allocateMemory(byteCount);
  try {
    writeOutput(pointer);
    return Buffer.from(runtime.HEAPU8.subarray(pointer, pointer + byteCount));
  } finally {
    freeMemory(pointer);
  }
}

/** Without this, Chinese text is blank in a PDF that does not embed its font. */
function registerFallbackFont(): void {
  const font = readFileSync(FALLBACK_FONT_PATH);
  const mapFont = runtime.addFunction(
    (_self, _weight, _isItalic, charset) =>
      CJK_CHARSETS.includes(charset) ? FALLBACK_FONT_HANDLE : NULL_POINTER,
    "iiiiiiii"
  );
  const getFontData = runtime.addFunction(
    (_self, _handle, table, buffer, bufferSize) => {
      // Table 0 means the whole file.
      if (table !== 0) return 0;
      if (bufferSize >= font.length) runtime.HEAPU8.set(font, buffer);
      return font.length;
    },
    "iiiiii"
  );
  // The fields of FPDF_SYSFONTINFO, in order.
  const fontInfo = {
    version: 1,
    release: NULL_POINTER,
    enumFonts: NULL_POINTER,
    mapFont,
    getFont: NULL_POINTER,
    getFontData,
    getFaceName: NULL_POINTER,
    getFontCharset: NULL_POINTER,
    deleteFont: runtime.addFunction(() => {}, "vii")
  };
  const fields = Uint32Array.from(Object.values(fontInfo));
  pdfium.FPDF_SetSystemFontInfo(copyToWasm(new Uint8Array(fields.buffer)));
}

pdfium.PDFiumExt_Init();
registerFallbackFont();
