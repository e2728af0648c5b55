import type { ComponentType, PropsWithChildren } from "react";
import { OfflineRequestSupport } from "../features/approvals";
import { EventReminders } from "../features/calendar";
import { ChatVisibilityProvider } from "../features/chat";
import {
  OfflineDirectorySupport,
  UserUpdateHandler
} from "../features/directory";
import { DriveUploadNotices } from "../features/drive";
import { FileCacheMaintenance } from "../features/files";
import { MailDraftSync } from "../features/mail";
import { AppLockProvider, LockOffer } from "../features/me";
import { NotificationHandler } from "../features/notifications";
import { ScreenshotActionProvider } from "../features/screenshot";

/** Wrap every signed-in screen, sheet and dialog, outermost first. They cannot open a sheet or a dialog themselves. */
export const sessionProviders: ComponentType<PropsWithChildren>[] = [
  ChatVisibilityProvider,
  AppLockProvider,
  ScreenshotActionProvider
];

/** Mounted beside the screens while a user is signed in, for background work such as reminders. */
export const sessionComponents: ComponentType[] = [
  DriveUploadNotices,
  FileCacheMaintenance,
  MailDraftSync,
  LockOffer,
  NotificationHandler,
  EventReminders,
  OfflineDirectorySupport,
  UserUpdateHandler,
  OfflineRequestSupport
];
