export const attendance = {
  text: {},
  errors: {
    unknown_time_zone: "Choose a time zone such as Asia/Shanghai.",
    midday_outside_hours: "Midday must be between the start and the end.",
    holiday_is_extra_workday:
      "A date cannot be both a holiday and an extra working day.",
    shift_has_no_length: "The shift cannot start and end at the same time.",
    correction_in_future: "You can only correct a time that has passed.",
    correction_without_rule: "Your attendance was not recorded on this day."
  }
};
