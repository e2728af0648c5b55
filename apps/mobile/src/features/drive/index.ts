export {
  useDriveAttachmentPicker,
  useDriveFilePicker
} from "./picker/use-drive-pickers";
export * from "./picker/use-save-to-drive";
export * from "./search/DriveSearchHitRow";
