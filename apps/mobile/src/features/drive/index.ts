export {
  useDriveAttachmentPicker,
  useDriveFilePicker
} from "./picker/use-drive-pickers";
export * from "./picker/use-save-to-drive-action";
export * from "./search/DriveSearchHitRow";
export * from "./uploads/DriveUploadNotices";
