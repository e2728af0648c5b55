import type { checkIns as english } from "../en/check-ins";

export const checkIns: typeof english = {
  text: {
    title: "外勤签到",
    create: "签到",
    newTitle: "新建签到",
    scopes: {
      own: "我的",
      team: "团队"
    },
    empty: {
      own: "还没有签到记录，外出时记录一次吧。",
      team: "团队成员还没有签到记录。"
    },
    address: "地址",
    addressPlaceholder: "街道、楼宇或现场名称",
    note: "备注",
    notePlaceholder: "在这里做了什么？",
    photos: "照片",
    visibility: "仅你本人、部门负责人和管理员可见。",
    queued: "已保存，联网后将自动发送。",
    receivedAt: "{{time}} 送达"
  },
  errors: {}
};
