import type { audit as english } from "../en/audit";

export const audit: typeof english = {
  text: {
    title: "审计日志",
    none: "无",
    yes: "是",
    no: "否",
    columns: {
      time: "时间",
      action: "事件",
      actor: "操作人",
      actorWorkId: "操作人工号",
      subject: "成员",
      subjectWorkId: "成员工号",
      unit: "部门",
      details: "详情"
    },
    actions: {
      signed_in: "登录",
      sign_in_failed: "密码错误",
      signed_out: "退出登录",
      account_locked: "账号被锁定",
      account_unlocked: "解锁账号",
      password_set: "通过验证码设置密码",
      password_changed: "修改密码",
      email_change_requested: "申请更换邮箱",
      email_changed: "更换邮箱",
      user_created: "添加成员",
      user_updated: "编辑成员",
      user_disabled: "停用账号",
      user_enabled: "启用账号",
      user_reinvited: "重新发送邀请",
      staff_imported: "导入人员",
      staff_exported: "导出人员",
      unit_created: "新建部门",
      unit_renamed: "重命名部门",
      units_reordered: "调整部门顺序",
      unit_moved: "移动部门",
      unit_deleted: "删除部门",
      unit_head_changed: "变更部门负责人",
      work_calendar_changed: "修改工作日历",
      attendance_rule_changed: "修改考勤规则",
      approval_chain_changed: "修改审批流程",
      leave_allowance_changed: "修改假期额度",
      deputy_changed: "变更代理人",
      drive_permissions_changed: "修改云盘权限",
      drive_role_changed: "修改云盘角色",
      app_registered: "登记应用",
      app_updated: "编辑应用",
      app_secret_rotated: "更换应用密钥",
      attendance_viewed: "查看考勤",
      locations_viewed: "查看位置",
      audit_log_exported: "导出审计日志"
    },
    details: {
      workId: "工号",
      name: "名称",
      email: "邮箱",
      unit: "部门",
      title: "职务",
      phone: "工作电话",
      role: "角色",
      status: "账号",
      head: "负责人",
      needsConfirmation: "新邮箱须本人确认",
      deviceName: "设备",
      period: "期间",
      inherited: "沿用上级部门",
      created: "新增",
      updated: "变更",
      rowCount: "行数"
    },
    values: {
      role: { staff: "员工", approver: "审批人", admin: "管理员" },
      status: { active: "正常", disabled: "已停用" }
    }
  },
  errors: {
    audit_export_too_large: "符合条件的记录超过 {{limit}} 条，请缩短时间范围。"
  }
};
