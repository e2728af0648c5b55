import type { PageSize } from "@chancery/shared";
import sharp, { type Sharp } from "sharp";
import { DocumentError } from "./document_error";
import type { PageSource } from "./page_source";
import { copyToWasm, freeMemory, pdfium, readFromWasm } from "./pdfium";

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FPDF_BITMAP_BGRA = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;
const CHANNEL_COUNT = 4;

export class PdfDocument implements PageSource {
  private readonly bytesPointer: number;
  private readonly handle: number;

  constructor(bytes: Buffer) {
    this.bytesPointer = copyToWasm(bytes);
    this.handle = pdfium.FPDF_LoadMemDocument(
      this.bytesPointer,
      bytes.length,
      ""
    );
    if (this.handle) return;
    const isLocked = [FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(
      pdfium.FPDF_GetLastError()
    );
    freeMemory(this.bytesPointer);
    throw new DocumentError(isLocked ? "locked" : "damaged");
  }

  getPageCount(): number {
    return pdfium.FPDF_GetPageCount(this.handle);
  }

  /** In points, after the page's rotation. */
  getPageSize(pageIndex: number): PageSize {
    const floats = readFromWasm(8, pointer => {
      if (!pdfium.FPDF_GetPageSizeByIndexF(this.handle, pageIndex, pointer)) {
        throw new DocumentError("damaged");
      }
    });
    return {
      width: Math.ceil(floats.readFloatLE(0)),
      height: Math.ceil(floats.readFloatLE(4))
    };
  }

  getPageText(pageIndex: number): string {
    return this.runWithPage(pageIndex, page => {
      const textPage = pdfium.FPDFText_LoadPage(page);
      const characterCount = Math.max(0, pdfium.FPDFText_CountChars(textPage));
      let unitCount = 0;
      // A character takes at most two UTF-16 units, and a terminator follows the text.
      const units = readFromWasm((characterCount + 1) * 4, pointer => {
        unitCount =
          pdfium.FPDFText_GetText(textPage, 0, characterCount, pointer) - 1;
      });
      pdfium.FPDFText_ClosePage(textPage);
      return units.toString("utf16le", 0, unitCount * 2);
    });
  }

  drawPage(pageIndex: number, { width, height }: PageSize): Sharp {
    const stride = width * CHANNEL_COUNT;
    const pixels = this.runWithPage(pageIndex, page =>
      readFromWasm(stride * height, pointer => {
        const bitmap = pdfium.FPDFBitmap_CreateEx(
          width,
          height,
          FPDF_BITMAP_BGRA,
          pointer,
          stride
        );
        const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
        pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
        pdfium.FPDF_RenderPageBitmap(
          bitmap,
          page,
          0,
          0,
          width,
          height,
          0,
          flags
        );
        pdfium.FPDFBitmap_Destroy(bitmap);
      })
    );
    return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
  }

  close(): void {
    pdfium.FPDF_CloseDocument(this.handle);
    freeMemory(this.bytesPointer);
  }

  private runWithPage<Result>(
    pageIndex: number,
    action: (page: number) => Result
  ): Result {
    const page = pdfium.FPDF_LoadPage(this.handle, pageIndex);
    if (!page) throw new DocumentError("damaged");
    try {
      return action(page);
    } finally {
      pdfium.FPDF_ClosePage(page);
    }
  }
}
