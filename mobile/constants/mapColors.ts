const light = {
  land: "#F1F2EC",
  water: "#C9DDF5",
  town: "#E2E0F3",
  border: "#B4B7D2",
  ring: "#B9BEEA",
  label: "#4B5175",
  here: "#1877F2",
  pending: "#B45309",
  favorite: "#D92D5E",
};

export type MapColors = typeof light;

const dark: MapColors = {
  ...light,
  land: "#2B2D3B",
  water: "#141C33",
  town: "#3A3A5E",
  border: "#585C7C",
  ring: "#555A96",
  label: "#C9CCE0",
};

export const mapColors = (isDark: boolean): MapColors => (isDark ? dark : light);
