export const lightColors = {
  page: "#FFFFFF",
  surface: "#FFFFFF",
  fill: "#F0F2F5",
  text: "#111B21",
  textSecondary: "#56646D",
  accent: "#007D63",
  accentFill: "#007D63",
  accentTint: "rgba(0, 168, 132, 0.1)",
  onAccent: "#FFFFFF",
  danger: "#D21212",
  dangerFill: "#D21212",
  dangerTint: "rgba(239, 68, 68, 0.14)",
  warning: "#8A5300",
  warningTint: "rgba(255, 169, 64, 0.18)",
  info: "#0B5FB3",
  infoTint: "rgba(79, 140, 255, 0.13)",
  outline: "rgba(148, 163, 184, 0.22)",
  divider: "rgba(148, 163, 184, 0.35)",
  pressed: "rgba(17, 27, 33, 0.07)",
  controlOff: "#8696A0",
  scrim: "rgba(0, 0, 0, 0.4)",
  shadow: "rgba(17, 27, 33, 0.1)",
  chatCanvas: "#E5DDD5",
  ownBubble: "#D9FDD3",
  ownBubbleTextSecondary: "#56646D",
  ownBubbleAccent: "#007D63",
  bubbleInset: "rgba(17, 27, 33, 0.06)",
  messageHighlight: "#FFF3B8",
  pictureScrim: "rgba(0, 0, 0, 0.58)",
  highlight: "#FFF59D",
  onHighlight: "#111B21"
};
export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: "#111B21",
  surface: "#202C33",
  fill: "#2A3942",
  text: "#E9EDEF",
  textSecondary: "#93A2AA",
  accent: "#06CF9C",
  accentFill: "#007D63",
  accentTint: "rgba(0, 168, 132, 0.16)",
  onAccent: "#FFFFFF",
  danger: "#F47C7C",
  dangerFill: "#D21212",
  dangerTint: "rgba(239, 68, 68, 0.18)",
  warning: "#FFC069",
  warningTint: "rgba(255, 169, 64, 0.18)",
  info: "#9CC3FF",
  infoTint: "rgba(79, 140, 255, 0.2)",
  outline: "rgba(255, 255, 255, 0.08)",
  divider: "rgba(255, 255, 255, 0.12)",
  pressed: "rgba(255, 255, 255, 0.08)",
  controlOff: "#667781",
  scrim: "rgba(0, 0, 0, 0.4)",
  shadow: "rgba(0, 0, 0, 0.3)",
  chatCanvas: "#0B141A",
  ownBubble: "#005C4B",
  ownBubbleTextSecondary: "#BBC4C9",
  ownBubbleAccent: "#7AE3C3",
  bubbleInset: "rgba(0, 0, 0, 0.22)",
  messageHighlight: "#3D2F14",
  pictureScrim: "rgba(0, 0, 0, 0.58)",
  highlight: "#A26B1C",
  onHighlight: "#FFFFFF"
};

/** Status colours, as pairs that pass WCAG AA in both themes. */
export const tones = {
  neutral: { foreground: "textSecondary", background: "fill" },
  success: { foreground: "accent", background: "accentTint" },
  info: { foreground: "info", background: "infoTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" }
} as const satisfies Record<string, Record<string, ColorName>>;
export type Tone = keyof typeof tones;

/** An icon colour with its background in each theme. Not for text. */
export const tileColors = {
  blue: { icon: "#4F8CFF", light: "#E8F1FF", dark: "#4F8CFF33" },
  coral: { icon: "#FF7A59", light: "#FFF0EB", dark: "#FF7A5933" },
  green: { icon: "#59C18A", light: "#EBFFF4", dark: "#59C18A33" },
  sky: { icon: "#3FB6FF", light: "#E8F6FF", dark: "#3FB6FF33" },
  amber: { icon: "#FFA940", light: "#FFF4E5", dark: "#FFA94033" },
  violet: { icon: "#A874FF", light: "#F4EEFF", dark: "#A874FF33" }
} as const;
export type TileColor = keyof typeof tileColors;

export const avatarColors = [
  "#ED0D00",
  "#AE6500",
  "#24883D",
  "#157EAF",
  "#5856D6"
] as const;

/** The same in both themes. */
export const brandColors = {
  deep: "#005C4B",
  primary: "#007D63",
  bright: "#00A884",
  onBrand: "#FFFFFF"
} as const;
