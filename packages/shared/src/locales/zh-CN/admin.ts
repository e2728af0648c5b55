import type { admin as english } from "../en/admin";

export const admin: typeof english = {
  text: {
    title: "管理后台",
    adminsOnly: "只有管理员可以使用管理后台。",
    leaveConsole: "退出管理后台",
    unitPages: "规则与报表",
    chooseUnit: "选择部门",
    changeUnit: "切换"
  },
  errors: {
    unit_name_has_separator: "部门名称不能包含斜杠。",
    unit_name_taken: "此处已有同名部门。",
    unit_too_deep: "部门最多只能有 20 级。",
    work_id_has_at_sign: "工号不能包含 @。",
    last_root_admin: "组织至少需要一名管理员，请先指定其他管理员。"
  }
};
