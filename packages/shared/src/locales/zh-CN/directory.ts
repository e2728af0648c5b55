import type { directory as english } from "../en/directory";

export const directory: typeof english = {
  text: {
    searchPeople: "搜索姓名、拼音、工号或职务",
    searchUnits: "搜索部门",
    myUnit: "我的部门",
    myContacts: "我的联系人",
    myContactsHint: "仅自己可见",
    peopleCount_one: "{{count}} 人",
    peopleCount_other: "{{count, number}} 人",
    head: "负责人",
    emptyUnit: "该部门暂无可显示的人员。",
    openParentUnit: "返回上一级",
    noContacts: "还没有联系人，可在同事的名片页添加。",
    findColleague: "查找同事",
    personTitle: "名片",
    addContact: "添加到联系人",
    removeContact: "从联系人中移除",
    fields: {
      unit: "部门",
      phone: "工作电话",
      email: "邮箱",
      workId: "工号"
    },
    statuses: {
      active: "在职",
      disabled: "已停用"
    },
    picker: {
      selectAll: "选择本部门所有人",
      deselectAll: "全部取消",
      openUnit: "打开{{name}}",
      approversOnly: "仅列出审批人和管理员",
      insideUnit: "下级"
    }
  },
  errors: {}
};
