// The Latin subsets are a fourteenth of the size; other scripts use the browser's own font.
export const fontFiles = {
  Inter_400Regular: require("@fontsource/inter/files/inter-latin-400-normal.woff2"),
  Inter_600SemiBold: require("@fontsource/inter/files/inter-latin-600-normal.woff2"),
  Inter_800ExtraBold: require("@fontsource/inter/files/inter-latin-800-normal.woff2"),
};
