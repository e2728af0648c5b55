import {
  createLineSchema,
  createUnitInputSchema,
  createUserInputSchema,
  mapIssueToFieldError,
  UNIT_PATH_SEPARATOR,
  type StaffField,
  type StaffImportError
} from "@chancery/shared";
import { z } from "zod";
import { normalizeCellText, type SheetRow } from "./sheet_rows";
import { normalizeKeyword } from "./staff_columns";

const MAX_UNIT_PATH_LENGTH = 2100;
const MAX_QUOTED_CELL_LENGTH = 100;
// A program that holds a column of digits as floating-point numbers writes 10042 to CSV as 10042.0.
const INTEGER_AS_FLOAT = /^(\d+)\.0$/;
const DIGIT_FIELDS: StaffField[] = ["workId", "phone"];

/** Cell contents that a spreadsheet or a wrong encoding has already destroyed, with their error codes. */
const CORRUPT_CELL_PATTERNS = [
  [/[\uFFFD\u0080-\u009F]|^\?{2,}$/, "staff_row_garbled"],
  [/^\d(?:[.,]\d+)?e\+\d+$/i, "staff_row_rounded_number"],
  [
    /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/,
    "staff_row_formula_error"
  ]
] as const;

/** An empty cell yields undefined, which keeps the current value. */
function createKeywordSchema<Value extends string>(
  keywordsByValue: Record<Value, string[]>,
  errorCode: string
): z.ZodType<Value | undefined, string> {
  const values = Object.keys(keywordsByValue) as Value[];
  const findValue = (text: string): Value | undefined =>
    values.find(value =>
      keywordsByValue[value].includes(normalizeKeyword(text))
    );
  return z
    .string()
    .refine(text => text === "" || findValue(text), errorCode)
    .transform(findValue);
}

const { workId, name, email, title, phone } = createUserInputSchema.shape;

const staffValuesSchema = z.object({
  workId,
  name: name.optional(),
  email: email.optional(),
  unit: createLineSchema(MAX_UNIT_PATH_LENGTH)
    .transform(path =>
      path.split(UNIT_PATH_SEPARATOR).map(normalizeCellText).filter(Boolean)
    )
    .pipe(z.array(createUnitInputSchema.shape.name).min(1, "required"))
    .optional(),
  title: title.unwrap().optional(),
  phone: phone.unwrap().optional(),
  role: createKeywordSchema(
    {
      staff: [
        "staff",
        "staffmember",
        "employee",
        "member",
        "员工",
        "普通员工",
        "职员",
        "工作人员",
        "成员"
      ],
      approver: ["approver", "审批人", "审批员", "审批者", "审批人员"],
      admin: [
        "admin",
        "administrator",
        "departmentadmin",
        "管理员",
        "部门管理员"
      ]
    },
    "staff_row_unknown_role"
  ).optional(),
  status: createKeywordSchema(
    {
      active: ["active", "enabled", "正常", "启用", "已启用"],
      disabled: ["disabled", "停用", "已停用", "禁用"]
    },
    "staff_row_unknown_status"
  ).optional()
});

/** A field is undefined if the file does not set it. `unit` holds the names along a path. */
export type StaffRow = z.output<typeof staffValuesSchema> & { row: number };
export type StaffRowError = Omit<StaffImportError, "message">;

type StaffCells = Partial<Record<StaffField, string>>;
type ErrorCodesByField = Map<StaffField, string>;

interface StaffRowLayout {
  indexesByField: Map<StaffField, number>;
  columnCount: number;
  isCsv: boolean;
}

function pickStaffCells(
  allCells: string[],
  { indexesByField, isCsv }: StaffRowLayout
): StaffCells {
  const cells: StaffCells = {};
  for (const [field, index] of indexesByField) {
    const text = allCells[index] ?? "";
    cells[field] =
      isCsv && DIGIT_FIELDS.includes(field)
        ? text.replace(INTEGER_AS_FLOAT, "$1")
        : text;
  }
  return cells;
}

function findCorruptCells(cells: StaffCells): ErrorCodesByField {
  const codesByField: ErrorCodesByField = new Map();
  for (const [field, text] of Object.entries(cells)) {
    const match = CORRUPT_CELL_PATTERNS.find(([pattern]) => pattern.test(text));
    if (match) codesByField.set(field as StaffField, match[1]);
  }
  return codesByField;
}

/** Returns a function that reports each login already seen in an earlier row. */
function createDuplicateFinder(): (
  cells: StaffCells,
  rowNumber: number
) => ErrorCodesByField {
  const rowNumbersByKey = new Map<string, number>();
  return (cells, rowNumber) => {
    const codesByField: ErrorCodesByField = new Map();
    for (const field of ["workId", "email"] as const) {
      if (!cells[field]) continue;
      const key = `${field}:${cells[field].toLowerCase()}`;
      const firstRowNumber = rowNumbersByKey.get(key);
      if (firstRowNumber) {
        codesByField.set(field, `staff_row_duplicate:${firstRowNumber}`);
      } else {
        rowNumbersByKey.set(key, rowNumber);
      }
    }
    return codesByField;
  };
}

/** Each sheet row yields either a valid row or its errors, at most one for each cell. */
export function parseStaffRows(
  sheetRows: SheetRow[],
  layout: StaffRowLayout
): { rows: StaffRow[]; errors: StaffRowError[] } {
  const rows: StaffRow[] = [];
  const errors: StaffRowError[] = [];
  const findDuplicates = createDuplicateFinder();

  for (const { number: row, cells: allCells } of sheetRows) {
    // A further cell means that an unquoted delimiter has shifted the row.
    if (layout.isCsv && allCells.slice(layout.columnCount).some(Boolean)) {
      errors.push({
        row,
        field: null,
        value: "",
        code: "staff_row_extra_cells"
      });
      continue;
    }

    const cells = pickStaffCells(allCells, layout);
    const result = staffValuesSchema.safeParse(cells, {
      error: mapIssueToFieldError
    });
    const codesByField = new Map([
      ...findDuplicates(cells, row),
      ...(result.error?.issues ?? []).map(
        ({ path, message }) => [path[0] as StaffField, message] as const
      ),
      ...findCorruptCells(cells)
    ]);
    for (const [field, code] of codesByField) {
      errors.push({
        row,
        field,
        code,
        value: (cells[field] ?? "").slice(0, MAX_QUOTED_CELL_LENGTH)
      });
    }
    if (result.success && codesByField.size === 0) {
      rows.push({ ...result.data, row });
    }
  }
  return { rows, errors };
}
