import type { LocalFile } from "@chancery/client";

export interface DeviceInfo {
  /** Shown in the list of signed-in devices. */
  name: string;
  /** The user's preferred language as a BCP 47 tag, such as "zh-Hans-CN". */
  getLanguageTag(): string;
  /** An IANA id for the server to interpret, such as "Asia/Shanghai". */
  getTimeZoneId(): string;
}

export interface ShareSheet {
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

type HapticEffect = "selection" | "impact" | "success" | "error";

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

/** Opens other apps. */
export interface SystemLinks {
  /** This app's page in the system settings, where permissions are granted. */
  openSettings(): Promise<void>;
  dialNumber(phoneNumber: string): Promise<void>;
  /** Opens an http or https `url` in the browser, and rejects any other scheme. */
  openWebPage(url: string): Promise<void>;
}

/** A report holds the user id, the error's type and its stack frames, and never the error's message. */
export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}
