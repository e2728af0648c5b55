import type { calendar as english } from "../en/calendar";

export const calendar: typeof english = {
  text: {
    title: "日历",
    views: { day: "日", week: "周", month: "月" },
    previous: { day: "前一天", week: "上一周", month: "上个月" },
    next: { day: "后一天", week: "下一周", month: "下个月" },
    newEvent: "新建日程",
    newEventAt: "新建日程，{{time}}",
    editEvent: "编辑日程",
    event: "日程",
    scheduleMeeting: "预约会议",
    busy: "忙碌",
    free: "空闲",
    allDay: "全天",
    dayKinds: { holiday: "节假日", extraWorkday: "调休上班" },
    dayMarks: { holiday: "休", extraWorkday: "班" },
    eventCount_one: "{{count}} 个日程",
    eventCount_other: "{{count}} 个日程",
    summary: {
      title: "今日日程",
      noneLeft: "今天没有待参加的日程",
      seeOtherDays: "查看其他日期"
    },
    emptyDay: "这一天没有日程。",
    fields: {
      title: "标题",
      location: "地点",
      start: "开始",
      end: "结束",
      attendees: "参与人",
      repeat: "重复",
      repeatUntil: "重复截止日期",
      reminder: "提醒",
      visibility: "可见范围"
    },
    addAttendees: "邀请同事",
    noEndDate: "无截止日期",
    rules: {
      none: "不重复",
      daily: "每天",
      weekly: "每{{weekday}}",
      monthly: "每月"
    },
    ruleUntil: "{{rule}}，至 {{date}}",
    shortMonthHint: "当月没有这一天时，安排在月末。",
    reminders: {
      none: "不提醒",
      atStart: "开始时",
      minutes_one: "提前 {{count}} 分钟",
      minutes_other: "提前 {{count}} 分钟",
      hours_one: "提前 {{count}} 小时",
      hours_other: "提前 {{count}} 小时",
      days_one: "提前 {{count}} 天",
      days_other: "提前 {{count}} 天",
      notAllowed: "需要通知权限才能提醒。",
      allow: "允许"
    },
    visibilities: {
      private: "私密",
      "busy-only": "仅显示忙碌",
      unit: "本部门可见"
    },
    visibilityHints: {
      private: "仅参与人可见，其他人看到的是空闲。",
      "busy-only": "参与人可见详情，其他人只看到“忙碌”。",
      unit: "参与人和组织者所在部门可见详情，其他人只看到“忙碌”。"
    },
    availability: {
      you: "我",
      allFree: "这个时间所有人都有空。",
      conflicts_one: "{{count}} 人在这个时间已有安排。",
      conflicts_other: "{{count}} 人在这个时间已有安排。",
      freeSlot: "最近的共同空闲时间：\n{{time}}",
      useSlot: "采用",
      noSlot: "两周内的工作时间里没有共同空闲时间。",
      failed: "无法查询忙闲情况。"
    },
    organizer: "组织者",
    occurrenceMissing:
      "{{date}}的日程已更改或取消，以下是同一系列的另一次日程。",
    shareFile: "分享为 .ics 文件",
    deleteEvent: "删除日程",
    deleteQuestion: "删除这个日程？",
    attendeesNotified: "参与人会收到通知。",
    scope: {
      save: "修改重复日程",
      delete: "删除重复日程",
      occurrence: "仅此日程",
      series: "整个系列"
    },
    saved: "已保存：{{time}}",
    deleted: "日程已删除"
  },
  errors: {
    span_too_long: "结束时间最多比开始时间晚 {{limit}} 天。",
    repeat_ends_before_start: "截止日期不能早于第一次日程。",
    too_many_occurrences: "这段时间的日程太多，无法显示。"
  },
  notifications: {
    event_invited: {
      title: "{{title}}",
      body: "{{name}}邀请你参加：{{date}} {{time}}"
    },
    event_changed: {
      title: "{{title}}",
      body: "{{name}}修改了日程：{{date}} {{time}}"
    },
    event_cancelled: {
      title: "{{title}}",
      body: "{{name}}取消了日程：{{date}} {{time}}"
    },
    event_series_cancelled: {
      title: "{{title}}",
      body: "{{name}}取消了整个系列。"
    },
    event_uninvited: { title: "{{title}}", body: "{{name}}已将你移出该日程。" }
  }
};
