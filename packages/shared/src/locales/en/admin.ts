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
    too_many_units: "An organization can have at most 10,000 units.",
    unit_cycle: "A unit cannot be moved into itself or a unit below it.",
    unit_has_members:
      "This unit still has members. Move them first, also those who are disabled.",
    unit_has_children:
      "This unit still has units below it. Move or delete them first.",
    unit_named_in_chain:
      "An approval chain names this unit's head. Change that chain first.",
    unit_in_use: "Other records still refer to this unit.",
    approver_role_required: "Choose an approver or an admin.",
    successor_is_same_member: "Choose someone else to take over.",
    member_not_invitable: "This account is already activated, or is disabled.",
    work_id_has_at_sign: "A work ID cannot contain @.",
    last_root_admin:
      "The organization needs at least one admin. Appoint another first."
  }
};
