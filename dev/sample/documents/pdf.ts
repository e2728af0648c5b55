import {
  beginText,
  endText,
  moveText,
  PageSizes,
  PDFDocument,
  PDFHexString,
  PDFString,
  setFontAndSize,
  showText,
  type PDFPage,
  type PDFRef
} from "pdf-lib";

const MARGIN_POINTS = 64;
const LINE_HEIGHT_POINTS = 26;
const TITLE_SIZE_POINTS = 20;
const BODY_SIZE_POINTS = 13;

/** A standard Chinese font that is not embedded, as many office systems write it. */
function registerChineseFont({ context }: PDFDocument): PDFRef {
  const fontName = "STSong-Light";
  const cidFont = {
    Type: "Font",
    Subtype: "CIDFontType0",
    BaseFont: fontName,
    CIDSystemInfo: {
      Registry: PDFString.of("Adobe"),
      Ordering: PDFString.of("GB1"),
      Supplement: 4
    },
    FontDescriptor: { Type: "FontDescriptor", FontName: fontName, Flags: 4 },
    // The width of ASCII characters.
    W: [1, 95, 560]
  };
  return context.register(
    context.obj({
      Type: "Font",
      Subtype: "Type0",
      BaseFont: fontName,
      Encoding: "UniGB-UCS2-H",
      DescendantFonts: [cidFont]
    })
  );
}

function drawLine(
  page: PDFPage,
  text: string,
  lineIndex: number,
  chineseFont: PDFRef
): void {
  const size = lineIndex === 0 ? TITLE_SIZE_POINTS : BODY_SIZE_POINTS;
  const y =
    page.getHeight() - MARGIN_POINTS - (lineIndex + 1) * LINE_HEIGHT_POINTS;
  if (!/\p{sc=Han}/u.test(text)) {
    page.drawText(text, { x: MARGIN_POINTS, y, size });
    return;
  }
  page.pushOperators(
    beginText(),
    setFontAndSize(page.node.newFontDictionary("Song", chineseFont), size),
    moveText(MARGIN_POINTS, y),
    showText(
      PDFHexString.of(Buffer.from(text, "utf16le").swap16().toString("hex"))
    ),
    endText()
  );
}

/** Each string is one A4 page, in English or Chinese. Its first line is a title, and lines do not wrap. */
export async function generatePdf(pageTexts: string[]): Promise<Buffer> {
  // Without dates in the metadata, the same text gives the same bytes.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const chineseFont = registerChineseFont(pdf);
  for (const pageText of pageTexts) {
    const page = pdf.addPage(PageSizes.A4);
    pageText
      .split("\n")
      .forEach((line, index) => drawLine(page, line, index, chineseFont));
  }
  return Buffer.from(await pdf.save());
}
