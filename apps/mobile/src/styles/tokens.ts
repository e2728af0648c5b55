import type { TextStyle } from "react-native";

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16
} as const;

export const radius = {
  xs: 8,
  sm: 12,
  md: 14,
  lg: 20,
  xl: 24,
  full: 999
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  header: 56,
  iconSmall: 16,
  icon: 20,
  iconLarge: 22,
  /** An avatar or an icon tile at the start of a row. One width keeps the titles of a list aligned. */
  rowIcon: 40
} as const;

export const durationsMs = { press: 150, overlay: 220 } as const;

/** The `maxFontSizeMultiplier` of text and inputs. */
export const MAX_FONT_SCALE = 2;
/** The `maxFontSizeMultiplier` of text in a container that cannot grow, such as a badge. */
export const COMPACT_FONT_SCALE = 1.3;

export const typography = {
  tabTitle: { fontSize: 29, lineHeight: 36, fontWeight: "800" },
  headline: { fontSize: 25, lineHeight: 32, fontWeight: "800" },
  sectionTitle: { fontSize: 18, lineHeight: 24, fontWeight: "800" },
  pageTitle: { fontSize: 17, lineHeight: 22, fontWeight: "800" },
  button: { fontSize: 16, lineHeight: 22, fontWeight: "800" },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  // A lineHeight misaligns the text of a single-line input on iOS.
  input: { fontSize: 16, fontWeight: "400" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
  subhead: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  subheadStrong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  footnote: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
  micro: { fontSize: 11, lineHeight: 15, fontWeight: "600" }
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
