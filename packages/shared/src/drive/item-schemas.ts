import { z } from "zod";
import {
  createLineSchema,
  idSchema,
  instantSchema,
  pageQuerySchema
} from "../core";
import { userSummarySchema } from "../directory";
import { fileNameSchema, textStatusSchema } from "../files";
import {
  MAX_DRIVE_ATTRIBUTE_LENGTH,
  MAX_DRIVE_CATEGORY_COUNT,
  MAX_DRIVE_CATEGORY_VALUE_COUNT,
  MAX_DRIVE_TAG_COUNT,
  MAX_DRIVE_TAG_LENGTH
} from "./limits";
import { driveFlagsSchema } from "./permissions";

// A bound in UTF-16 code units, before normalization. The user-visible limit counts code points.
const MAX_RAW_TAG_LENGTH = 1000;

export const driveTagSchema = createLineSchema(MAX_RAW_TAG_LENGTH)
  .min(1)
  .normalize("NFC")
  .refine(
    tag => [...tag].length <= MAX_DRIVE_TAG_LENGTH,
    `too_long:${MAX_DRIVE_TAG_LENGTH}`
  );

/** A category's name, or one of its values. */
export const driveAttributeTextSchema = createLineSchema(
  MAX_DRIVE_ATTRIBUTE_LENGTH
)
  .min(1)
  .normalize("NFC");

function removeDuplicates(values: string[]): string[] {
  return [...new Set(values)];
}

const driveCategorySchema = z.object({
  name: driveAttributeTextSchema,
  values: z
    .array(driveAttributeTextSchema)
    .overwrite(removeDuplicates)
    .min(1)
    .max(MAX_DRIVE_CATEGORY_VALUE_COUNT)
});
export type DriveCategory = z.infer<typeof driveCategorySchema>;

export const driveCategoriesInputSchema = z.object({
  categories: z
    .array(driveCategorySchema)
    .max(MAX_DRIVE_CATEGORY_COUNT)
    .refine(
      categories =>
        new Set(categories.map(({ name }) => name)).size === categories.length,
      "drive_duplicate_category"
    )
});

const driveSpaceTypeSchema = z.enum(["personal", "department"]);

export const driveSpaceSchema = z.object({
  /** Also the id of the space's root folder. */
  id: idSchema,
  spaceType: driveSpaceTypeSchema,
  name: z.string(),
  unitId: idSchema.nullable(),
  unitPath: z.string().nullable(),
  permissions: driveFlagsSchema
});
export type DriveSpace = z.infer<typeof driveSpaceSchema>;

export const driveItemSchema = z.object({
  id: idSchema,
  spaceId: idSchema,
  spaceType: driveSpaceTypeSchema,
  /** The creator; for the root folder of a department space, its unit. */
  ownerId: idSchema,
  owner: userSummarySchema.nullable(),
  /** Null for the root folder of a space. */
  parentId: idSchema.nullable(),
  name: z.string(),
  isFolder: z.boolean(),
  sha256: z.string().nullable(),
  size: z.int(),
  mime: z.string(),
  tags: z.array(z.string()),
  attributes: z.record(z.string(), z.string()),
  textIndexed: z.boolean(),
  /** Null for a folder. */
  textStatus: textStatusSchema.nullable(),
  updatedAt: instantSchema,
  /** The item has grants of its own, or does not inherit. */
  hasOwnPermissions: z.boolean(),
  /** The caller's effective flags. */
  permissions: driveFlagsSchema,
  /** The caller owns or manages the item's space. */
  isSpaceManager: z.boolean()
});
export type DriveItem = z.infer<typeof driveItemSchema>;

export const driveItemDetailsSchema = driveItemSchema.extend({
  /** Outermost first, starting below the nearest ancestor that the caller cannot view. */
  ancestors: z.array(
    driveItemSchema.pick({
      id: true,
      name: true,
      parentId: true,
      spaceType: true
    })
  ),
  /** The space's categories; empty unless the caller may edit the item. */
  categories: z.array(driveCategorySchema)
});
export type DriveItemDetails = z.infer<typeof driveItemDetailsSchema>;

export const trashedDriveItemSchema = driveItemSchema.extend({
  trashedAt: instantSchema,
  expiresAt: instantSchema
});
export type TrashedDriveItem = z.infer<typeof trashedDriveItemSchema>;

/** Folders come first in each order. */
export const DRIVE_SORT_ORDERS = ["name", "newest", "largest"] as const;
export type DriveSortOrder = (typeof DRIVE_SORT_ORDERS)[number];

export const driveListQuerySchema = pageQuerySchema.extend({
  sort: z.enum(DRIVE_SORT_ORDERS).default("name")
});
export type DriveListQuery = z.infer<typeof driveListQuerySchema>;

/** Absent or null means the caller's My files. */
export const driveParentIdSchema = idSchema.nullish();

export const createDriveFolderInputSchema = z.object({
  name: fileNameSchema,
  parentId: driveParentIdSchema
});
export type CreateDriveFolderInput = z.infer<
  typeof createDriveFolderInputSchema
>;

/** A number or a boolean is stored as its text. */
const attributeValueSchema = z
  .union([z.string(), z.number(), z.boolean()])
  .transform(String)
  .pipe(driveAttributeTextSchema);

export const updateDriveItemInputSchema = z
  .object({
    name: fileNameSchema,
    /** Null moves the item to the caller's My files. */
    parentId: idSchema.nullable(),
    tags: z
      .array(driveTagSchema)
      .overwrite(removeDuplicates)
      .max(MAX_DRIVE_TAG_COUNT),
    attributes: z
      .record(driveAttributeTextSchema, attributeValueSchema)
      .refine(
        attributes =>
          Object.keys(attributes).length <= MAX_DRIVE_CATEGORY_COUNT,
        `too_many:${MAX_DRIVE_CATEGORY_COUNT}`
      )
  })
  .partial();
export type UpdateDriveItemInput = z.infer<typeof updateDriveItemInputSchema>;
