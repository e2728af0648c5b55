import type { staffImport as english } from "../en/staff-import";

export const staffImport: typeof english = {
  text: {
    title: "导入人员",
    exportTitle: "导出人员",
    sheetName: "人员名单",
    templateName: "人员导入模板",
    instructionsSheetName: "填写说明",
    columnHeader: "列",
    instructionHeader: "填写要求",
    introTitle: "批量添加或更新成员",
    intro: "选择 CSV 或 xlsx 文件，保存前可预览全部变更。",
    getTemplate: "获取模板",
    chooseFile: "选择文件",
    chooseAnotherFile: "重新选择文件",
    columns: "各列说明",
    columnsHint:
      "表头可用中文或英文，顺序不限。缺少的列保持不变，未列入文件的成员不会被移除。",
    previewSubtitle: "预览，尚未保存",
    encodingHint: "如识别有误，请尝试其他编码",
    readAs: "按 {{encoding}} 读取",
    chooseEncoding: "如姓名显示为乱码，请选择其他编码",
    encodings: {
      "UTF-8": "Unicode",
      GB18030: "简体中文（含 GBK）",
      Big5: "繁体中文",
      "windows-1252": "西欧",
      "windows-1250": "中欧",
      "windows-1251": "西里尔文",
      macintosh: "西欧（Mac）",
      "UTF-16LE": "Excel 的 Unicode 文本"
    },
    tabs: {
      errors: "问题",
      additions: "新增",
      updates: "变更",
      units: "新部门"
    },
    unchanged: "无变化",
    rowNumber: "第 {{row}} 行",
    wholeRow: "整行",
    truncated: "共 {{total, number}} 条，仅显示前 {{shown, number}} 条。",
    fixErrors_one: "请修正 1 个问题后重新选择文件，在此之前不会导入任何内容。",
    fixErrors_other:
      "请修正 {{count, number}} 个问题后重新选择文件，在此之前不会导入任何内容。",
    nothingToChange: "文件中的成员信息均已是最新。",
    noRows: "该文件只有表头，没有人员。",
    ignoredColumns: "不会导入的列：{{columns}}",
    apply_one: "导入 1 人",
    apply_other: "导入 {{count, number}} 人",
    confirmTitle_one: "导入 1 人？",
    confirmTitle_other: "导入 {{count, number}} 人？",
    confirmInvitations: "变更立即生效，新成员将收到含激活验证码的邮件。",
    confirmChanges: "变更立即生效。",
    confirm: "导入",
    applied: "导入完成。",
    appliedWithInvitations: "导入完成，正在发送邀请邮件。",
    viewMembers: "查看成员",
    instructions: {
      workId: "必填。已有工号会更新该成员，其他工号会新增成员。",
      name: "新成员必填。",
      email: "新成员必填，激活验证码将发送到该邮箱。",
      unit: "新成员必填。填写本部门以下的路径（如“财务处/预算科”）或本部门名称。不存在的部门会自动创建。",
      title: "选填。留空会清除原有内容。",
      phone: "选填。留空会清除原有内容。",
      role: "选填：员工、审批人或管理员。留空则保持不变，新成员默认为员工。",
      status: "选填：正常或已停用。留空则保持不变。"
    }
  },
  errors: {
    staff_file_unsupported:
      "该文件不是 CSV 或 xlsx，或设有密码。请另存为不带密码的 CSV 或 xlsx。",
    staff_file_damaged: "文件已损坏，或不是 xlsx 工作簿。",
    staff_file_too_large:
      "文件数据过多。每次最多导入 50,000 人，并请删除无关的工作表。",
    staff_file_header_missing:
      "未找到表头。文件需要有“工号”列，以及姓名、邮箱、部门等至少一列。",
    staff_file_duplicate_column: "“{{header}}”列出现了两次。",
    staff_file_several_sheets:
      "多个工作表含有人员名单（{{sheets}}），请合并到一个工作表。",
    staff_file_unclosed_quote: "第 {{row}} 行的引号没有闭合。",
    unknown_encoding: "不支持该文本编码。",
    staff_row_duplicate: "与第 {{limit}} 行重复。",
    staff_row_column_missing: "这是新成员，文件中必须有此列。",
    staff_row_extra_cells: "此行的单元格多于表头。含有分隔符的文字请加引号。",
    staff_row_garbled:
      "部分字符无法识别。请选择其他编码，或将文件另存为 xlsx。",
    staff_row_rounded_number:
      "该数字已被表格软件舍入。请将此列设为文本格式后重新输入。",
    staff_row_formula_error: "此单元格的公式有错误。",
    staff_row_unknown_role: "请填写员工、审批人或管理员。",
    staff_row_unknown_status: "请填写正常或已停用。",
    staff_row_member_outside_scope: "该工号属于你管理范围以外的成员。",
    staff_row_unit_outside_scope: "该部门不在你的管理范围内。"
  }
};
