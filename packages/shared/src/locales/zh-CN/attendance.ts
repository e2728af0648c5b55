import type { attendance as english } from "../en/attendance";

export const attendance: typeof english = {
  text: {
    title: "考勤",
    monthTab: "月度",
    actions: {
      in: "上班打卡",
      out: "下班打卡"
    },
    otherActions: { in: "改打上班卡", out: "改打下班卡" },
    summary: {
      title: "今日考勤",
      notClockedIn: "尚未打卡",
      notRequired: "今天无需打卡"
    },
    punchTypes: {
      in: "已打上班卡 {{time}}",
      out: "已打下班卡 {{time}}"
    },
    shiftHours: "班次 {{shiftStart}}–{{shiftEnd}}",
    overnightShiftHours: "班次 {{shiftStart}}–次日 {{shiftEnd}}",
    timesInZone: "时间以 {{timeZone}} 时区为准。",
    noRule: "你所在的部门未设置考勤规则，无需打卡。",
    setRule: "设置考勤规则",
    offline: "打卡需要联网，离线时不会保存任何记录。",
    location: {
      finding: "正在定位…",
      inRange: "在考勤范围内，距办公地点 {{distance}}",
      outOfRange: "不在考勤范围内，距办公地点 {{distance}}",
      found: "定位成功，精度约 {{distance}}",
      mocked: "手机正在使用模拟定位，该情况将被记录。",
      denied:
        "此操作需要定位权限，未授权时不会保存任何记录。应用不会在后台追踪你的位置。",
      unavailable: "无法获取位置，未保存任何记录。请开启定位或移到窗边再试。",
      refresh: "重新定位",
      meters: "{{value, number}}\u00A0米",
      kilometers: "{{value, number}}\u00A0公里",
      fromOffice: "距办公地点 {{distance}}"
    },
    reasonPrompt: {
      title: "你不在考勤范围内",
      message:
        "你距办公地点 {{distance}}，考勤范围为 {{radius}}。请填写原因后继续。",
      label: "原因"
    },
    figures: {
      workingDays: "应出勤",
      present: "出勤",
      leave: "请假",
      trip: "出差",
      missing: "缺勤",
      late: "迟到",
      early: "早退",
      noClockOut: "下班缺卡",
      outOfRange: "范围外",
      mocked: "模拟定位",
      restDaysWorked: "休息日出勤"
    },
    figureValue: "{{label}}\u00A0{{value, number}}",
    halves: {
      morning: "上午{{label}}",
      afternoon: "下午{{label}}"
    },
    normal: "正常",
    holiday: "节假日",
    restDay: "休息日",
    noShift: "无班次",
    corrected: "补卡已通过",
    notCounted: "不计入",
    totals: "本月合计（天）",
    noDays: "没有计入此项的日期。",
    requestCorrection: "申请补卡",
    report: {
      title: "考勤报表",
      chooseUnit: "选择部门",
      export: "导出为 Excel",
      search: "按姓名或工号搜索",
      empty: "该月此部门没有成员。",
      noMatches: "没有符合条件的成员。",
      showEveryone: "显示全部成员",
      viewsLogged: "成员可以看到你查看过其考勤。",
      outsideUnit: "当天不在此部门。"
    },
    spreadsheet: {
      workId: "工号",
      name: "姓名",
      unit: "部门",
      details: "明细",
      date: "日期",
      status: "状态",
      days: "天数"
    },
    settings: {
      own: "适用于本部门及未单独设置的下级部门，不影响已过去的日期。",
      inherited:
        "当前沿用“{{unit}}”的设置。保存后本部门将单独设置，不影响已过去的日期。",
      saved: "已保存并立即生效"
    },
    rule: {
      title: "考勤规则",
      none: "尚未设置考勤规则，成员无需打卡。",
      createsCalendar:
        "保存时将同时创建周一至周五的工作日历（{{timeZone}} 时区）。",
      office: "办公地点",
      useMyLocation: "使用我的位置",
      lat: "纬度",
      lng: "经度",
      coordinatesHint:
        "请使用 GPS（WGS-84）坐标。从国内地图复制的坐标可能偏差数百米。",
      radius: "考勤范围",
      radiusUnit: "米",
      shift: "班次",
      start: "上班时间",
      end: "下班时间",
      overnight: "此班次跨夜，于次日结束。",
      remove: "移除本部门的规则",
      removeMessage: "此后将沿用最近上级部门的规则；如果没有，成员将无需打卡。"
    },
    calendar: {
      title: "工作日历",
      none: "尚未设置工作日历。保存之前按 UTC 时间周一至周五 09:00 至 18:00 计算。",
      week: "工作时间",
      timeZone: "时区",
      searchTimeZones: "按城市英文名搜索，如 Shanghai",
      weekdays: "工作日",
      midday: "午间分界",
      middayHint: "用于区分上午假和下午假。",
      exceptions: "节假日与调休",
      exceptionsHint: "点按工作日可设为节假日，点按休息日可设为调休上班。",
      extraWorkday: "调休上班",
      workingDay: "工作日",
      restDayMark: "休",
      holidayMark: "假",
      extraWorkdayMark: "班",
      pastDate: "已过去的日期不能修改。",
      remove: "移除本部门的日历",
      removeMessage: "此后将沿用最近上级部门的日历。"
    }
  },
  errors: {
    unknown_time_zone: "请选择有效的时区，例如 Asia/Shanghai。",
    midday_outside_hours: "午间分界须在上班和下班时间之间。",
    holiday_is_extra_workday: "同一天不能既是节假日又是调休工作日。",
    shift_has_no_length: "上班时间和下班时间不能相同。",
    no_attendance_rule: "你所在的部门未设置考勤规则。",
    punch_reason_required: "你不在考勤范围内，请填写原因。",
    correction_in_future: "只能为已经过去的时间补卡。",
    correction_without_rule: "这一天你无需考勤。"
  }
};
