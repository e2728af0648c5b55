export { describePosition, PersonRow, UnitRow } from "./DirectoryRows";
export * from "./fields/PeopleField";
export * from "./fields/UnitField";
export * from "./name-filter";
export * from "./OfflineDirectorySupport";
export type {
  DirectoryPickerOptions,
  DirectorySelection
} from "./picker/picker-options";
export * from "./picker/use-directory-picker";
export { useUnit, useUnitTree, type UnitTree } from "./unit-tree";
export * from "./use-users";
export * from "./UserUpdateHandler";
export type { PersonAction } from "./person-actions";
