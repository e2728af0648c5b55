export const admin = {
  text: {
    title: "Admin Console",
    adminsOnly: "Only admins can use the Admin Console.",
    leaveConsole: "Leave the console",
    unitPages: "Rules and reports",
    chooseUnit: "Choose a unit",
    changeUnit: "Change"
  },
  errors: {
    unit_name_has_separator: "A unit's name cannot contain a slash.",
    unit_name_taken: "A unit with this name already exists here.",
    unit_too_deep: "Units can be nested at most 20 levels deep.",
    work_id_has_at_sign: "A work ID cannot contain @.",
    last_root_admin:
      "The organization needs at least one admin. Appoint another first."
  }
};
