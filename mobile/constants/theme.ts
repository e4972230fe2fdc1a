import { Platform, type TextStyle } from "react-native";

export type Gradient = readonly [string, string, ...string[]];
export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

/** `text` reaches 4.5:1 on `fill`, on a card and on the page. */
export interface ToneColors {
  text: string;
  fill: string;
  border: string;
}

const lightColors = {
  page: "#F5F5F5",
  card: "#FFFFFF",
  field: "#F5F5F5",
  text: "#1F2557",
  secondary: "#5C6285",
  accent: "#4F46E5",
  border: "#E6E8F5",
  /** The edge of something to type in or tick. */
  outline: "#C5C9E0",
  tonal: "#F3F4FF",
  onTonal: "#3B3F75",
  /** A solid fill for what is chosen; `onGradient` reads on it. */
  selected: "#4F46E5",
  onGradient: "#FFFFFF",
  /** The fill of a control that sits on a gradient. */
  glass: "rgba(15, 15, 35, 0.22)",
  badge: "#D92D3A",
  banner: "#33364D",
  star: "#F59E0B",
  ownBubble: "#0066FF",
  otherBubble: "#F1F5F9",
  skeleton: "#E6E8F0",
  scrim: "rgba(15, 15, 35, 0.55)",
  /** Either side of the app's column in a wide window. */
  surround: "#E6E8F5",
};

export interface Theme {
  dark: boolean;
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  gradients: Record<"brand" | "header" | "wash", Gradient>;
}

const brand: Gradient = ["#5A67D8", "#764BA2"];

export const lightTheme: Theme = {
  dark: false,
  colors: lightColors,
  tones: {
    neutral: { text: "#5C6285", fill: "#EEF0F6", border: "#E6E8F5" },
    accent: { text: "#4F46E5", fill: "#EEF0FF", border: "#C7D2FE" },
    success: { text: "#047857", fill: "#ECFDF5", border: "#A7F3D0" },
    warning: { text: "#B45309", fill: "#FFFBEB", border: "#FDE68A" },
    danger: { text: "#B4232D", fill: "#FFE9EC", border: "#FECDD3" },
  },
  gradients: { brand, header: brand, wash: ["#F4F5FF", "#FFFFFF"] },
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    ...lightColors,
    page: "#121212",
    card: "#1E1E1E",
    field: "#2C2C2E",
    text: "#FAFAFA",
    secondary: "#A1A1AA",
    accent: "#818CF8",
    border: "#2F3339",
    outline: "#4A4E57",
    tonal: "#2A2B45",
    onTonal: "#D5D9FF",
    selected: "#5A5FE0",
    glass: "rgba(255, 255, 255, 0.14)",
    otherBubble: "#2C2C2E",
    skeleton: "#2C2C2E",
    scrim: "rgba(0, 0, 0, 0.65)",
    surround: "#08080C",
  },
  tones: {
    neutral: { text: "#B4B4BD", fill: "#2C2C2E", border: "#3A3D44" },
    accent: { text: "#A5B0FC", fill: "#24254A", border: "#3D3F7A" },
    success: { text: "#4ADE9B", fill: "#0F2A20", border: "#1B5540" },
    warning: { text: "#FBBF4D", fill: "#2D2310", border: "#6B4E14" },
    danger: { text: "#FF8F98", fill: "#381A1E", border: "#6E2A31" },
  },
  gradients: { brand, header: ["#0F0F23", "#1A1A3E", "#2D1B69"], wash: ["#23233A", "#1E1E1E"] },
};

export const tabAccents = {
  map: "#1877F2",
  calendar: "#8B5CF6",
  groups: "#F59E0B",
  profile: "#10B981",
} as const;

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;
export const radius = { field: 12, card: 16, hero: 20, sheet: 24, header: 30, pill: 999 } as const;
export const cardShadow = { boxShadow: "0 2px 8px rgba(0, 0, 0, 0.1)" } as const;
export const floatingShadow = { boxShadow: "0 4px 12px rgba(0, 0, 0, 0.28)" } as const;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 480;

const family = (name: string): string =>
  Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

/** Each weight is a family of its own: set `fontFamily`, never `fontWeight`. */
export const fonts = {
  regular: family("Inter_400Regular"),
  semibold: family("Inter_600SemiBold"),
  bold: family("Inter_800ExtraBold"),
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** Behind initials. White reads on each. */
export const avatarFills = ["#5A67D8", "#764BA2", "#0F766E", "#B45309", "#BE185D", "#1D4ED8"];
