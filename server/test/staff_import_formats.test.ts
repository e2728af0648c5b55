import assert from "node:assert/strict";
import { test } from "node:test";
import {
  BYTES_PER_MEGABYTE,
  MAX_STAFF_FILE_BYTES,
  MAX_STAFF_FILE_ROWS
} from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { importStaff } from "@chancery/test/support/test_admin";
import { zipSync } from "fflate";
import iconv from "iconv-lite";
import writeExcelFile from "write-excel-file/node";
import { formatCellNumber } from "../src/spreadsheets/xlsx_numbers";

const server = await startSuiteServer();

const HEADER = ["workId", "name", "email", "unit", "role"];
const ROWS = [
  ["0042", "张伟", "wei@example.org", "财务处/预算科", "approver"],
  ["0043", "李国华", "guohua@example.org", "财务处/预算科", "staff"]
];

function joinRows(rows = [HEADER, ...ROWS], delimiter = ",", lineEnd = "\n") {
  return rows.map(cells => cells.join(delimiter) + lineEnd).join("");
}

function writeXlsx(data) {
  return writeExcelFile(data).toBuffer();
}

function previewImport(file, encoding?) {
  return importStaff(server.admin, file, { dryRun: true, encoding });
}

async function assertReadsAsRows(file) {
  const { additions, errors } = await previewImport(file);
  assert.deepEqual(errors, []);
  assert.deepEqual(
    additions.map(({ workId, name, details }) => [
      workId,
      name,
      details.email,
      details.unit,
      details.role ?? "staff"
    ]),
    ROWS
  );
}

const csv = joinRows();
const chineseCsv = joinRows([
  ["工号", "姓 名", "电子邮箱", "所属部门", "角色"],
  ...ROWS
])
  .replace("approver", "审批人")
  .replace("staff", "员工");

const equivalentFiles = {
  "a byte order mark and CRLF": `\uFEFF${joinRows(undefined, ",", "\r\n")}`,
  semicolons: joinRows(undefined, ";"),
  "tabs in UTF-16": iconv.encode(joinRows(undefined, "\t"), "utf-16le", {
    addBOM: true
  }),
  "a sep= line": `sep=^\r\n${joinRows(undefined, "^")}`,
  "a title and empty rows": joinRows([
    ["Staff list; March"],
    [],
    HEADER,
    ROWS[0],
    ["", "", ""],
    ROWS[1],
    []
  ]),
  "a repeated header": joinRows([HEADER, ROWS[0], HEADER, ROWS[1]]),
  "reversed columns": joinRows(
    [HEADER, ...ROWS].map(cells => cells.toReversed())
  ),
  "quoted and padded cells": csv.replace(/[^,\n]+/g, ' "$& "'),
  "English synonyms": joinRows([
    [
      "Employee No.",
      "FULL_NAME*",
      "E-mail (required)",
      "Department",
      "角色 Role"
    ],
    ...ROWS
  ]),
  "Chinese headers and roles": chineseCsv,
  GBK: iconv.encode(chineseCsv, "gbk"),
  "a full-width work ID": csv.replace("0042", "００４２"),
  "guarded work IDs": csv.replace("0042", '="0042"').replace("0043", "'0043"),
  "a padded name and invisible characters": csv
    .replace("张伟", "张\u3000伟")
    .replace("wei@", "\u200Bwei@"),
  "text cells in xlsx": await writeXlsx([HEADER, ...ROWS]),
  "zero-padded numbers in xlsx": await writeXlsx([
    HEADER,
    ...ROWS.map(cells =>
      cells.with(0, { value: Number(cells[0]), format: "0000" })
    )
  ]),
  "a merged unit cell in xlsx": await writeXlsx([
    HEADER,
    ROWS[0].with(3, { value: ROWS[0][3], rowSpan: 2 }),
    ROWS[1].with(3, null)
  ]),
  "a cover sheet in xlsx": await writeXlsx([
    { data: [["Staff list"]] },
    { data: [HEADER, ...ROWS] }
  ])
};

for (const [description, file] of Object.entries(equivalentFiles)) {
  test(`a file with ${description} reads as the plain one`, () =>
    assertReadsAsRows(file));
}

test("a work ID and a phone number written as floats lose their .0", async () => {
  const {
    additions: [{ workId, details }]
  } = await previewImport(
    "workId,name,email,unit,phone\n10042.0,Anna,anna@example.org,IT,13900000001.0"
  );
  assert.deepEqual([workId, details.phone], ["10042", "13900000001"]);
});

test("the admin's encoding overrides the detected one", async () => {
  const file = iconv.encode(
    joinRows([HEADER, ["1", "Łucja", "l@example.org", "IT"]]),
    "windows-1250"
  );
  const { encoding, additions } = await previewImport(file, "windows-1250");
  assert.deepEqual([encoding, additions[0].name], ["windows-1250", "Łucja"]);
});

test("text that an encoding cannot read is an error, not a name", async () => {
  const { errors } = await previewImport(iconv.encode(csv, "gbk"), "UTF-8");
  assert.equal(errors[0].code, "staff_row_garbled");
});

test("row numbers count empty rows, and a cell with a line break once", async () => {
  const rows = [
    ["Staff"],
    [],
    HEADER,
    ROWS[0].with(1, '"Wei\nZhang"'),
    [],
    ROWS[1].with(2, "none")
  ];
  const { errors } = await previewImport(joinRows(rows));
  assert.deepEqual(
    errors.map(error => error.row),
    [6]
  );
});

test("columns that are not read are reported", async () => {
  const { ignoredColumns } = await previewImport(
    "Work ID,Mobile,Work phone,Birthday\n"
  );
  assert.deepEqual(ignoredColumns, ["Mobile", "Birthday"]);
});

for (const [value, formatCode, expected] of [
  [42, undefined, "42"],
  [123456, "0000", "123456"],
  [42, '"GZ"000\\-00', "GZ000-42"],
  [42, "0000_);[Red]\\(0\\)", "0042"],
  [13800138000, "#,##0", "13800138000"],
  [110101199003070000, "0", "1.10101e+17"]
]) {
  test(`${value} in the format ${formatCode} reads as ${expected}`, () =>
    assert.equal(formatCellNumber(value, formatCode), expected));
}

const zipBomb = Buffer.from(
  zipSync(
    { "xl/workbook.xml": Buffer.alloc(101 * BYTES_PER_MEGABYTE, " ") },
    { level: 1 }
  )
);

function corruptUnpackedSize(zip) {
  const UNPACKED_SIZE_OFFSET = 24;
  const copy = Buffer.from(zip);
  copy.writeUInt32LE(
    1000,
    copy.lastIndexOf("PK\x01\x02") + UNPACKED_SIZE_OFFSET
  );
  return copy;
}

const refusedFiles = [
  ["an empty file", "", "staff_file_header_missing"],
  ["a file without a header", joinRows(ROWS), "staff_file_header_missing"],
  ["a repeated column", "workId,name,Name\n", "staff_file_duplicate_column"],
  ["an unclosed quote", `${csv}0044,"Anna\n`, "staff_file_unclosed_quote"],
  [
    "an xls file",
    Buffer.from("d0cf11e0a1b11ae1", "hex"),
    "staff_file_unsupported"
  ],
  [
    "a truncated xlsx file",
    (await writeXlsx([HEADER])).subarray(0, 500),
    "staff_file_damaged"
  ],
  [
    "staff on two sheets",
    await writeXlsx([{ data: [HEADER] }, { data: [HEADER] }]),
    "staff_file_several_sheets"
  ],
  ["a zip bomb", zipBomb, "staff_file_too_large"],
  [
    "a zip bomb that understates its size",
    corruptUnpackedSize(zipBomb),
    "staff_file_damaged"
  ],
  [
    "a file with too many rows",
    `workId,name\n${"1,A\n".repeat(MAX_STAFF_FILE_ROWS + 1)}`,
    "staff_file_too_large"
  ],
  [
    "an oversized file",
    Buffer.alloc(MAX_STAFF_FILE_BYTES + 1),
    "file_too_large"
  ]
];

for (const [description, file, code] of refusedFiles) {
  test(`${description} is refused with ${code}`, () =>
    assert.rejects(previewImport(file), { code }));
}

test("an unknown encoding is refused", () =>
  assert.rejects(previewImport(csv, "klingon"), {
    status: 400,
    code: "unknown_encoding"
  }));
