const light = {
  land: "#F1F2EC",
  water: "#C9DDF5",
  town: "#E2E0F3",
  border: "#B4B7D2",
  county: "#D5D7DF",
  ring: "#B9BEEA",
  label: "#4B5175",
  here: "#1877F2",
  pending: "#B45309",
  favorite: "#D92D5E",
};

export type MapColors = typeof light;

const dark: MapColors = {
  ...light,
  land: "#1B1C26",
  water: "#0D1424",
  town: "#2A2A47",
  border: "#4A4E6B",
  county: "#30323F",
  ring: "#41457A",
  label: "#B4B7CF",
};

export const mapColors = (isDark: boolean): MapColors => (isDark ? dark : light);
