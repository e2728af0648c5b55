export const audit = {
  text: {
    title: "Audit log",
    none: "none",
    yes: "yes",
    no: "no",
    columns: {
      time: "Time",
      action: "Event",
      actor: "By",
      actorWorkId: "By (work ID)",
      subject: "Member",
      subjectWorkId: "Member (work ID)",
      unit: "Unit",
      details: "Details"
    },
    actions: {
      signed_in: "Signed in",
      sign_in_failed: "Wrong password",
      signed_out: "Signed out",
      account_locked: "Account locked",
      account_unlocked: "Account unlocked",
      password_set: "Password set with a code",
      password_changed: "Password changed",
      email_change_requested: "E-mail change requested",
      email_changed: "E-mail changed",
      user_created: "Member added",
      user_updated: "Member edited",
      user_disabled: "Account disabled",
      user_enabled: "Account enabled",
      user_reinvited: "Invitation sent again",
      staff_imported: "Staff imported",
      staff_exported: "Staff exported",
      unit_created: "Unit created",
      unit_renamed: "Unit renamed",
      units_reordered: "Units reordered",
      unit_moved: "Unit moved",
      unit_deleted: "Unit deleted",
      unit_head_changed: "Unit head changed",
      work_calendar_changed: "Work calendar changed",
      attendance_rule_changed: "Attendance rule changed",
      approval_chain_changed: "Approval chain changed",
      leave_allowance_changed: "Leave allowance changed",
      deputy_changed: "Deputy changed",
      drive_permissions_changed: "Drive permissions changed",
      drive_role_changed: "Drive role changed",
      app_registered: "App registered",
      app_updated: "App edited",
      app_secret_rotated: "App secret replaced",
      attendance_viewed: "Attendance viewed",
      locations_viewed: "Locations viewed",
      audit_log_exported: "Audit log exported"
    },
    details: {
      workId: "Work ID",
      name: "Name",
      email: "E-mail",
      unit: "Unit",
      title: "Title",
      phone: "Work phone",
      role: "Role",
      status: "Account",
      head: "Head",
      needsConfirmation: "Owner must confirm the e-mail",
      deviceName: "Device",
      period: "Period",
      inherited: "Follows the parent unit",
      created: "Added",
      updated: "Changed",
      rowCount: "Rows"
    },
    values: {
      role: { staff: "Staff", approver: "Approver", admin: "Admin" },
      status: { active: "Active", disabled: "Disabled" }
    }
  },
  errors: {
    audit_export_too_large:
      "More than {{limit}} entries match. Choose a shorter period."
  }
};
