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
    fields: {
      workId: "工号",
      name: "姓名",
      email: "邮箱",
      unit: "部门",
      title: "职务",
      phone: "电话",
      role: "角色",
      status: "账号状态"
    },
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
    staff_row_member_outside_scope: "该工号属于您管理范围以外的成员。",
    staff_row_unit_outside_scope: "该部门不在您的管理范围内。"
  }
};
