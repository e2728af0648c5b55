import type { LocalFile } from "@chancery/client";
import type { ComponentType, Ref } from "react";
import type {
  StyleProp,
  TextInput,
  TextInputProps,
  ViewStyle
} from "react-native";

export type WebViewSource = { url: string } | { html: string };

export interface WebViewHandle {
  /** The page receives `message` as the `data` of a "message" event on `window`. */
  postMessage(message: string): void;
  goBack(): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  /** The page may navigate only within the exact origin of `url`. */
  source: WebViewSource;
  accessibilityLabel: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage?: (message: string) => void;
  onLoad?: () => void;
  /** The page was unreachable, responded with an HTTP error, or its process ended. */
  onLoadError?: () => void;
  onBlockedNavigation?: (url: string) => void;
  onCanGoBackChange?: (canGoBack: boolean) => void;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
}

export interface VideoPlayerProps {
  /** Must be in private storage, so download it first. */
  file: LocalFile;
  accessibilityLabel: string;
  /** The file is missing or the device cannot decode it. */
  onError: () => void;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
}

/** Values are wall-clock text without a zone: "2027-01-31" in date mode and "09:30" in time mode. */
export interface DateTimePickerProps {
  mode: "date" | "time";
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel: string;
  /** A BCP 47 tag. */
  locale: string;
  colorScheme: "light" | "dark";
  accentColor: string;
  /** An inline picker reports every change; a dialog reports once, when confirmed. */
  onChange: (value: string) => void;
  /** A dialog was closed without a choice. */
  onDismiss: () => void;
}

export type ComposerTextInputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  /** Called for a keyboard's send shortcut, never during IME composition. Phones have none: Return inserts a newline. */
  onSend: () => void;
};

export interface PlatformComponents {
  WebView: ComponentType<WebViewProps>;
  /** Starts playing when mounted, with the system's controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** "inline" renders in place, so put it in a sheet with a Done button. "dialog" opens its own window when mounted. */
  dateTimePickerPresentation: "inline" | "dialog";
  /** A multiline TextInput that grows with its text between its style's `minHeight` and `maxHeight`. */
  ComposerTextInput: ComponentType<ComposerTextInputProps>;
}
