import { strToU8, zipSync } from "fflate";
import writeExcelFile from "write-excel-file/node";

const SCHEMAS = "http://schemas.openxmlformats.org";

function escapeXml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

/** `parts` maps each path in the archive to its text. */
export function generateZip(parts: Record<string, string>): Buffer {
  const entries = Object.entries(parts).map(
    ([path, text]) => [path, strToU8(text)] as const
  );
  return Buffer.from(
    zipSync(Object.fromEntries(entries), { mtime: "2020-01-01T00:00:00" })
  );
}

/** A docx file whose body is the WordprocessingML in `bodyXml`. */
export function generateDocxFromXml(
  bodyXml: string,
  extraParts: Record<string, string> = {}
): Buffer {
  return generateZip({
    "[Content_Types].xml": `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
    </Types>`,
    "_rels/.rels": `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
      <Relationship Id="rId1" Type="${SCHEMAS}/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/>
    </Relationships>`,
    "word/document.xml": `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"><w:body>${bodyXml}</w:body></w:document>`,
    ...extraParts
  });
}

/** The first paragraph is a title. */
export function generateDocx(paragraphs: string[]): Buffer {
  const paragraphsXml = paragraphs.map((text, index) => {
    const style =
      index === 0 ? '<w:b/><w:sz w:val="40"/>' : '<w:sz w:val="26"/>';
    return `<w:p><w:pPr><w:spacing w:after="200"/></w:pPr><w:r><w:rPr>${style}</w:rPr><w:t>${escapeXml(text)}</w:t></w:r></w:p>`;
  });
  return generateDocxFromXml(paragraphsXml.join(""));
}

/** One sheet. Null is an empty cell. */
export function generateXlsx(
  rows: (string | number | null)[][]
): Promise<Buffer> {
  const columns = rows[0]?.map(() => ({ width: 20 }));
  return writeExcelFile(rows, { columns }).toBuffer();
}
