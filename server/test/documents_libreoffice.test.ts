import assert from "node:assert/strict";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import http from "node:http";
import { join } from "node:path";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import {
  generateDocxFromXml,
  generateXlsx,
  generateZip
} from "@chancery/dev/sample/documents/office";
import { generatePicture } from "@chancery/dev/sample/documents/picture";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { uploadTestFile } from "@chancery/test/support/test_files";
import { waitUntil } from "@chancery/test/support/wait_until";
import sharp from "sharp";
import { insertDocument } from "../src/repository/documents/documents";
import { queueOutdatedDocuments } from "../src/service/documents/conversion";
import { findDocumentExcerpts } from "../src/service/documents/search";
import { parseQueryTerms } from "../src/service/search/tokenizer";

const SCHEMAS = "http://schemas.openxmlformats.org";
const ODF = "urn:oasis:names:tc:opendocument:xmlns";
const { context, admin } = await startSuiteServer();
const skip =
  context.converter.libreOfficePath === null && "LibreOffice is not installed";

async function convertFile(name: string, bytes: Buffer) {
  const file = await uploadTestFile(admin, name, bytes);
  const firstPage = await admin.call("getAttachmentPage", {
    params: { id: file.id, pageNumber: 1 },
    query: {}
  });
  const preview = await admin.call("getAttachmentPreview", { params: file });
  assert.equal(preview.isSimplified, false);
  return { ...file, ...preview, firstPage };
}

async function findExcerpt({ sha256 }, query: string) {
  const excerpts = await findDocumentExcerpts(
    context.database,
    [sha256],
    parseQueryTerms(query)
  );
  return excerpts.get(sha256);
}

async function writeLinkTarget(name: string, content: string | Buffer) {
  const path = join(context.settings.DATA_DIR, name);
  await writeFile(path, content);
  return pathToFileURL(path).href;
}

function generateDocxWithLinkedPicture(url: string) {
  const size = 'cx="5000000" cy="5000000"';
  return generateDocxFromXml(
    `<w:p><w:r><w:drawing><inline xmlns="${SCHEMAS}/drawingml/2006/wordprocessingDrawing" xmlns:a="${SCHEMAS}/drawingml/2006/main"
      xmlns:pic="${SCHEMAS}/drawingml/2006/picture" xmlns:r="${SCHEMAS}/officeDocument/2006/relationships">
      <extent ${size}/><docPr id="1" name="Picture"/>
      <a:graphic><a:graphicData uri="${SCHEMAS}/drawingml/2006/picture"><pic:pic>
        <pic:blipFill><a:blip r:link="rId1"/></pic:blipFill><pic:spPr><a:xfrm><a:ext ${size}/></a:xfrm></pic:spPr>
      </pic:pic></a:graphicData></a:graphic>
    </inline></w:drawing></w:r></w:p>`,
    {
      "word/_rels/document.xml.rels": `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
        <Relationship Id="rId1" Type="${SCHEMAS}/officeDocument/2006/relationships/image" Target="${url}" TargetMode="External"/>
      </Relationships>`
    }
  );
}

function generateOdtWithLinkedSection(url: string) {
  const mimetype = "application/vnd.oasis.opendocument.text";
  return generateZip({
    mimetype,
    "META-INF/manifest.xml": `<manifest:manifest xmlns:manifest="${ODF}:manifest:1.0">
      <manifest:file-entry manifest:full-path="/" manifest:media-type="${mimetype}"/>
      <manifest:file-entry manifest:full-path="content.xml" manifest:media-type="text/xml"/>
    </manifest:manifest>`,
    "content.xml": `<office:document-content xmlns:office="${ODF}:office:1.0" xmlns:text="${ODF}:text:1.0" xmlns:xlink="http://www.w3.org/1999/xlink">
      <office:body><office:text><text:section text:name="Linked">
        <text:section-source xlink:href="${url}" text:filter-name="Text"/><text:p>Saved</text:p>
      </text:section></office:text></office:body>
    </office:document-content>`
  });
}

test(
  "a docx file is indexed under its true page numbers",
  { skip },
  async () => {
    const file = await convertFile(
      "a.docx",
      generateDocxFromXml(
        '<w:p><w:r><w:t>First</w:t><w:br w:type="page"/><w:t>Second</w:t></w:r></w:p>'
      )
    );
    assert.equal((await findExcerpt(file, "second")).pageNumber, 2);
  }
);

test(
  "text that no page shows is indexed without a page",
  { skip },
  async () => {
    const file = await convertFile(
      "a.docx",
      generateDocxFromXml("<w:p/>", {
        "word/charts/chart1.xml": "<ser><v>Revenue</v></ser>"
      })
    );
    assert.equal((await findExcerpt(file, "revenue")).pageNumber, null);
  }
);

test("a wide sheet stays on one page", { skip }, async () => {
  const file = await convertFile(
    "a.xlsx",
    await generateXlsx([Array(12).fill("Cell")])
  );
  assert.equal(file.pages.length, 1);
});

test(
  "a file stored before LibreOffice was installed is indexed later",
  { skip },
  async () => {
    const file = await uploadTestFile(
      admin,
      "a.rtf",
      Buffer.from("{\\rtf1 Legacy minutes}")
    );
    await insertDocument(context.database, file.sha256, {
      layout: null,
      pages: [],
      textStatus: "needs_libreoffice",
      awaitsLibreoffice: true
    });
    await queueOutdatedDocuments(context);
    await waitUntil(() => findExcerpt(file, "minutes"), 120_000);
  }
);

test(
  "a picture linked by URL is not requested",
  { skip },
  async testContext => {
    const requestedPaths: string[] = [];
    const pictureServer = http.createServer((request, response) => {
      requestedPaths.push(request.url);
      response.writeHead(404).end();
    });
    testContext.after(() => pictureServer.close());
    await once(pictureServer.listen(0, "127.0.0.1"), "listening");

    const url = `http://127.0.0.1:${pictureServer.address().port}/picture.jpg`;
    await convertFile("a.docx", generateDocxWithLinkedPicture(url));
    assert.deepEqual(requestedPaths, []);
  }
);

test(
  "a picture linked from the server's disk is not drawn",
  { skip },
  async () => {
    const url = await writeLinkTarget("picture.jpg", await generatePicture());
    const { firstPage } = await convertFile(
      "a.docx",
      generateDocxWithLinkedPicture(url)
    );
    const { channels } = await sharp(firstPage).stats();
    assert.ok(channels.every(({ mean }) => mean > 250));
  }
);

test(
  "a section linked from the server's disk is not included",
  { skip },
  async () => {
    const url = await writeLinkTarget("section.txt", "Confidential");
    const file = await convertFile("a.odt", generateOdtWithLinkedSection(url));
    assert.equal(await findExcerpt(file, "confidential"), undefined);
  }
);
