import { staffFieldSchema, type StaffField } from "@chancery/shared";
import { MAX_HEADER_SEARCH_ROWS, type SheetRow } from "./sheet_rows";
import { createStaffFileError } from "./staff_file_error";

/** Normalized headers, separated by spaces. If two columns fit one field, the earlier synonym wins. */
const SYNONYMS_BY_FIELD: Record<StaffField, string> = {
  workId: `workid 工号 employeeid staffid employeenumber staffnumber employeeno staffno worknumber workno
    personnelnumber 员工工号 职工工号 员工编号 职工编号 人员编号 员工号 职工号`,
  name: "fullname 姓名 name displayname employeename staffname 员工姓名 职工姓名 人员姓名 名字",
  email:
    "workemail 工作邮箱 email 邮箱 emailaddress mail 电子邮箱 电子邮件 邮箱地址 邮件地址 邮件",
  unit: `unitpath 部门路径 unit 部门 department dept orgunit organizationalunit organisationalunit
    unitname departmentname 所属部门 所在部门 部门名称 科室 处室 单位`,
  title: "jobtitle 职务 title position 职位 岗位",
  phone: `workphone 工作电话 officephone 办公电话 phone 电话 phonenumber telephone telephonenumber tel
    电话号码 联系电话 mobile mobilephone 手机 手机号 手机号码`,
  role: "userrole 系统角色 用户角色 role 角色",
  status: "accountstatus 账号状态 账户状态"
};

const REQUIREMENT_NOTE = /\((?:required|optional|必填|选填|可选)\)/;
const HAN_OR_OTHER_RUN = /\p{Script=Han}+|\P{Script=Han}+/gu;

interface HeaderMatch {
  field: StaffField;
  rank: number;
}

const matchesBySynonym = new Map<string, HeaderMatch>(
  staffFieldSchema.options.flatMap(field =>
    SYNONYMS_BY_FIELD[field]
      .split(/\s+/)
      .map((synonym, rank) => [synonym, { field, rank }] as const)
  )
);

/** Removes case, width, spaces and punctuation. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(REQUIREMENT_NOTE, "")
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** A bilingual header, such as "工号 Work ID", matches if both halves name the same field. */
function matchHeader(header: string): HeaderMatch | undefined {
  const runs = normalizeKeyword(header).match(HAN_OR_OTHER_RUN) ?? [];
  const [first, ...others] = runs.map(run => matchesBySynonym.get(run));
  return others.every(other => other?.field === first?.field)
    ? first
    : undefined;
}

function isHeaderRow({ cells }: SheetRow): boolean {
  const fields = new Set(cells.flatMap(cell => matchHeader(cell)?.field ?? []));
  return fields.has("workId") && fields.size > 1;
}

export function findHeaderRow(rows: SheetRow[]): SheetRow | undefined {
  return rows.slice(0, MAX_HEADER_SEARCH_ROWS).find(isHeaderRow);
}

export function mapColumnIndexes(headers: string[]): Map<StaffField, number> {
  const bestByField = new Map<StaffField, { index: number; rank: number }>();
  headers.forEach((header, index) => {
    const match = matchHeader(header);
    if (!match) return;
    const bestRank = bestByField.get(match.field)?.rank ?? Infinity;
    if (match.rank === bestRank) {
      throw createStaffFileError("staff_file_duplicate_column", { header });
    }
    if (match.rank < bestRank) {
      bestByField.set(match.field, { index, rank: match.rank });
    }
  });
  return new Map([...bestByField].map(([field, { index }]) => [field, index]));
}
