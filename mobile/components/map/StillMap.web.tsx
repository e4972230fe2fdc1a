// A map engine would outweigh the whole page that the snippet sits on.
export { MapSketch as StillMap } from "./MapSketch";
