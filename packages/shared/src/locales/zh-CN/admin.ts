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
    too_many_units: "一个组织最多只能有 10,000 个部门。",
    unit_cycle: "不能将部门移到其自身或下级部门中。",
    unit_has_members: "该部门仍有成员（含已停用的成员），请先将其调出。",
    unit_has_children: "该部门仍有下级部门，请先移动或删除。",
    unit_named_in_chain: "有审批流程指定了该部门的负责人，请先修改该流程。",
    unit_in_use: "仍有其他记录引用该部门。",
    approver_role_required: "请选择审批人或管理员。",
    successor_is_same_member: "请选择其他人接手。",
    member_not_invitable: "该账号已激活或已停用。",
    work_id_has_at_sign: "工号不能包含 @。",
    last_root_admin: "组织至少需要一名管理员，请先指定其他管理员。"
  }
};
