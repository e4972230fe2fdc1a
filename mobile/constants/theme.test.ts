import { avatarFills, darkTheme, lightTheme } from "./theme";

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(pair: string[]) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("%s text reaches 4.5:1", (_name, { colors, tones, gradients }) => {
  const inks = [
    colors.text,
    colors.secondary,
    colors.accent,
    ...Object.values(tones).map(({ text }) => text),
  ];
  const solids = [
    colors.selected,
    colors.badge,
    colors.banner,
    colors.ownBubble,
    ...gradients.brand,
    ...gradients.header,
    ...avatarFills,
  ];
  const pairs = [
    ...inks.flatMap((ink) =>
      [colors.page, colors.card, colors.field].map((ground) => [ink, ground]),
    ),
    ...Object.values(tones).map(({ text, fill }) => [text, fill]),
    ...solids.map((ground) => [colors.onGradient, ground]),
    [colors.onTonal, colors.tonal],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
