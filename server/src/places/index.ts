export { readingsOf, searchKey } from "./searchKey";
export { timeZoneAt } from "./timeZone";
export { nameFit, prominence, searchTowns, townAt, townLabels, type RankedPlace } from "./towns";
