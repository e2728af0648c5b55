export const AUDIT_ACTIONS_BY_CATEGORY = {
  signIns: ["signed_in", "sign_in_failed", "signed_out"],
  security: [
    "account_locked",
    "account_unlocked",
    "password_set",
    "password_changed",
    "email_change_requested",
    "email_changed"
  ],
  members: [
    "user_created",
    "user_updated",
    "user_disabled",
    "user_enabled",
    "user_reinvited",
    "staff_imported"
  ],
  units: [
    "unit_created",
    "unit_renamed",
    "units_reordered",
    "unit_moved",
    "unit_deleted",
    "unit_head_changed"
  ],
  settings: [
    "work_calendar_changed",
    "attendance_rule_changed",
    "approval_chain_changed",
    "leave_allowance_changed",
    "deputy_changed",
    "app_registered",
    "app_updated",
    "app_secret_rotated",
    "app_removed"
  ],
  permissions: ["drive_permissions_changed", "drive_role_changed"],
  recordViews: ["attendance_viewed", "locations_viewed"],
  exports: ["staff_exported", "audit_log_exported"]
} as const;

export type AuditCategory = keyof typeof AUDIT_ACTIONS_BY_CATEGORY;
export const AUDIT_CATEGORIES = Object.keys(
  AUDIT_ACTIONS_BY_CATEGORY
) as AuditCategory[];

export const AUDIT_ACTIONS = Object.values(AUDIT_ACTIONS_BY_CATEGORY).flat();
export type AuditAction = (typeof AUDIT_ACTIONS)[number];
