import type { admin as english } from "../en/admin";

export const admin: typeof english = {
  text: {
    title: "管理后台",
    adminsOnly: "只有管理员可以使用管理后台。",
    leaveConsole: "退出管理后台",
    unitPages: "规则与报表",
    chooseUnit: "选择部门",
    change: "更换",
    optional: "选填",
    organization: "组织管理",
    unitsAndMembers: "部门与成员",
    addMember: "添加成员",
    addUnit: "添加部门",
    emptyUnit: "该部门还没有成员。",
    noMatchingMembers: "没有符合条件的成员。",
    clearFilters: "清除筛选",
    setup: {
      onlyMember: "本单位目前只有您一名成员。",
      start: "开始设置",
      title: "完成初始设置",
      calendar: "设置工作时间",
      calendarHint: "设置之前，请假按 UTC 时间计算",
      staff: "导入人员名单",
      staffHint: "同时创建部门并发送邀请",
      head: "指定单位负责人",
      headHint: "没有其他负责人时由其审批"
    },
    fields: {
      workId: "工号",
      name: "姓名",
      email: "邮箱",
      unit: "部门",
      title: "职务",
      phone: "工作电话",
      role: "角色",
      status: "账号状态"
    },
    states: {
      active: "正常",
      invited: "待激活",
      locked: "已锁定",
      disabled: "已停用"
    },
    roles: { staff: "员工", approver: "审批人", admin: "管理员" },
    roleHints: {
      staff: "使用消息、邮件、云盘和办公应用",
      approver: "还可审批申请、担任部门负责人",
      admin: "还可管理本部门及所有下级部门"
    },
    unit: {
      settings: "部门设置",
      name: "部门名称",
      parent: "上级部门",
      head: "负责人",
      headedBy: "负责人：{{name}}",
      noHead: "暂无负责人",
      headHint:
        "负责人审批未设流程的申请，并可查看成员考勤。未设负责人时由上级负责人处理。",
      chooseHead: "选择负责人",
      promoteTitle: "将 {{name}} 设为审批人和负责人？",
      promoteMessage: "负责人需要审批申请，因此其角色将由员工改为审批人。",
      removeHead: "取消负责人",
      rename: "重命名部门",
      moveTo: "移动到",
      move: "移动",
      moveTitle: "将“{{name}}”移到“{{parent}}”下？",
      moveMessage:
        "其成员和下级部门将一并移动，此后沿用新上级部门的规则、管理员和云盘权限。",
      reorder: "部门排序",
      reorderHint: "通讯录按此顺序显示部门。",
      moveUp: "上移{{name}}",
      moveDown: "下移{{name}}",
      delete: "删除部门",
      deleteHint: "删除前，请先移走该部门的成员和下级部门。",
      deleteTitle: "删除“{{name}}”？",
      deleteMessage: "其规则和审批流程将一并删除，且无法恢复。"
    },
    member: {
      title: "成员",
      edit: "编辑成员",
      headOf: "负责的部门",
      addAndInvite: "添加并邀请",
      invitationHint: "激活验证码将发送到此邮箱。",
      emailChangeHint: "新邮箱须经本人确认后才会生效。",
      invitationSent: "正在向 {{email}} 发送邀请。",
      notActivated: "该账号尚未激活。",
      reinvite: "重新邀请",
      lockedUntil: "密码连续输错五次，锁定至 {{time}}。",
      unlock: "解锁",
      pendingEmail: "邮箱将改为 {{email}}，等待本人确认。",
      enable: "启用账号",
      disable: "停用账号",
      disableNamed: "停用 {{name}}",
      disableMessage:
        "{{name}} 将在所有设备上退出且无法登录，其聊天和记录仍可查阅。"
    },
    transfer: {
      action: "调往其他部门",
      title: "将 {{name}} 调往“{{unit}}”？",
      message: "新部门的规则和云盘权限立即生效。",
      adminMessage: "该成员是管理员，调动后将改为管理新部门及其所有下级部门。",
      stopsBeingHead: "该成员将不再担任“{{name}}”的负责人。",
      confirm: "调动"
    },
    handover: {
      successor: "接手人",
      chooseSuccessor: "选择接手人",
      nextInLine: "默认由上级接手",
      namedByYou: "由你指定",
      duties: "移交事项",
      pendingStepCount_one: "1 个待处理的审批环节",
      pendingStepCount_other: "{{count, number}} 个待处理的审批环节",
      chainStepCount_one: "审批流程中的 1 个环节",
      chainStepCount_other: "审批流程中的 {{count, number}} 个环节",
      deputyRoleCount_one: "代理 1 位审批人",
      deputyRoleCount_other: "代理 {{count, number}} 位审批人",
      headOf: "“{{name}}”负责人",
      passesTo: "移交给 {{name}}",
      leftWithoutHead: "暂时空缺，由上级负责人审批",
      exceptions:
        "接手人本人的申请，以及你管理范围以外的申请，将转给上级负责人。",
      ownedGroupCount_one: "担任 1 个群聊的群主",
      ownedGroupCount_other: "担任 {{count, number}} 个群聊的群主",
      groupSuccessor: "移交给入群最早且未停用的成员"
    }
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
    email_change_needs_operator:
      "该账号已可访问私密内容，管理员不能再更改其邮箱。请联系服务器运维人员。",
    work_id_has_at_sign: "工号不能包含 @。",
    last_root_admin: "组织至少需要一名管理员，请先指定其他管理员。"
  }
};
