import { z } from "zod";
import { idSchema } from "../core";
import { MAX_DRIVE_GRANTS_PER_ITEM } from "./limits";

export const driveFlagsSchema = z.object({
  view: z.boolean(),
  download: z.boolean(),
  edit: z.boolean(),
  upload: z.boolean(),
  share: z.boolean(),
  delete: z.boolean()
});
export type DriveFlags = z.infer<typeof driveFlagsSchema>;
export type DriveFlag = keyof DriveFlags;
export const DRIVE_FLAGS = driveFlagsSchema.keyof().options;

export function createDriveFlags(enabled: readonly DriveFlag[]): DriveFlags {
  return Object.fromEntries(
    DRIVE_FLAGS.map(flag => [flag, enabled.includes(flag)])
  ) as DriveFlags;
}

export function listEnabledDriveFlags(flags: DriveFlags): DriveFlag[] {
  return DRIVE_FLAGS.filter(flag => flags[flag]);
}

export const DRIVE_ROLES = ["viewer", "contributor", "manager"] as const;
type DriveRole = (typeof DRIVE_ROLES)[number];

/** A role is a grant with these flags on the root folder of a department space. */
export const DRIVE_ROLE_FLAGS: Record<DriveRole, readonly DriveFlag[]> = {
  viewer: ["view"],
  contributor: ["view", "download", "upload"],
  manager: DRIVE_FLAGS
};

export function findDriveRole(flags: DriveFlags): DriveRole | undefined {
  return DRIVE_ROLES.find(role =>
    DRIVE_FLAGS.every(
      flag => flags[flag] === DRIVE_ROLE_FLAGS[role].includes(flag)
    )
  );
}

const driveGrantSchema = driveFlagsSchema.extend({
  granteeType: z.enum(["user", "unit"]),
  granteeId: idSchema
});
export type DriveGrant = z.infer<typeof driveGrantSchema>;

const driveGrantListSchema = z
  .array(driveGrantSchema)
  .max(MAX_DRIVE_GRANTS_PER_ITEM)
  .refine(
    grants =>
      new Set(grants.map(grant => grant.granteeId)).size === grants.length,
    "drive_duplicate_grantee"
  );

export const replaceDrivePermissionsInputSchema = z.object({
  grants: driveGrantListSchema,
  /** Whether the grants of the item's ancestors apply to it. */
  inherits: z.boolean().optional()
});
export type ReplaceDrivePermissionsInput = z.infer<
  typeof replaceDrivePermissionsInputSchema
>;

export const updateDrivePermissionsInputSchema =
  replaceDrivePermissionsInputSchema.extend({
    grants: driveGrantListSchema.default([]),
    removedGranteeIds: z
      .array(idSchema)
      .max(MAX_DRIVE_GRANTS_PER_ITEM)
      .default([])
  });
export type UpdateDrivePermissionsInput = z.infer<
  typeof updateDrivePermissionsInputSchema
>;

/** The grant that is in force for one grantee. `itemId` is the item or the ancestor that holds it. */
const drivePermissionSchema = driveGrantSchema.extend({
  id: idSchema,
  itemId: idSchema,
  /** Null if the caller cannot view `itemId`. */
  itemName: z.string().nullable(),
  granteeName: z.string(),
  granteeAvatarUrl: z.string().nullable(),
  /** The grantee owns or manages the space, and so holds every flag whatever this grant says. */
  isSpaceManager: z.boolean(),
  /** People and units within this unit whose own grant has a flag that this one lacks. */
  exemptGranteeNames: z.array(z.string())
});
export type DrivePermission = z.infer<typeof drivePermissionSchema>;

export const drivePermissionListSchema = z.object({
  items: z.array(drivePermissionSchema),
  inherits: z.boolean()
});
export type DrivePermissionList = z.infer<typeof drivePermissionListSchema>;
