export {
  formFileSchema,
  getFileUrl,
  listLocalFiles,
  type FormFile
} from "@chancery/client";
export { RemoteImage } from "../../components/ui";
export { attachmentActions } from "./attachment-actions";
export { attachmentSources, type AttachmentSource } from "./attachment-sources";
export * from "./AttachmentActionRow";
export * from "./AttachmentRow";
export * from "./fields/AttachmentsField";
export * from "./fields/PhotoGridField";
export * from "./FileIcon";
export { PhotoGrid } from "./pictures/PhotoGrid";
export * from "./use-file-chooser";
export * from "./use-file-picker";
export * from "./use-open-attachment";
export * from "./use-save-to-photos";
export * from "./use-share-file";
export * from "./voice/HoldToTalkButton";
export * from "./voice/RecordingPill";
export * from "./voice/use-voice-recorder";
export type { VoiceRecorderController } from "./voice/voice-recorder-controller";
export * from "./voice/VoiceClipPlayer";
