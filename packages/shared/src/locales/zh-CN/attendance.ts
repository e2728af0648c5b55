import type { attendance as english } from "../en/attendance";

export const attendance: typeof english = {
  text: {},
  errors: {
    unknown_time_zone: "请选择有效的时区，例如 Asia/Shanghai。",
    midday_outside_hours: "午间分界须在上班和下班时间之间。",
    holiday_is_extra_workday: "同一天不能既是节假日又是调休工作日。",
    shift_has_no_length: "上班时间和下班时间不能相同。",
    correction_in_future: "只能为已经过去的时间补卡。",
    correction_without_rule: "这一天你无需考勤。"
  }
};
