import { foldText } from "@paddlerack/core/fields";

// The first spelling present wins, so the surest come first.
const SPELLINGS = {
  lat: ["lat", "latitude", "latdd", "gpslat", "gpslatitude", "pointy", "ycoord", "y"],
  lng: [
    "lng",
    "lon",
    "long",
    "longitude",
    "londd",
    "gpslon",
    "gpslongitude",
    "pointx",
    "xcoord",
    "x",
  ],
  position: [
    "coordinates",
    "coords",
    "latlng",
    "latlon",
    "latlong",
    "gps",
    "wkt",
    "geometry",
    "thegeom",
    "geom",
    "point",
  ],
  name: [
    "name",
    "venuename",
    "venue",
    "facilityname",
    "parkname",
    "sitename",
    "locationname",
    "courtname",
    "clubname",
    "facility",
    "park",
    "site",
    "club",
    "title",
    "location",
  ],
  address: ["address", "fulladdress", "streetaddress", "addrfull", "address1"],
  houseNumber: ["addrhousenumber", "housenumber"],
  street: ["addrstreet", "street"],
  city: ["addrcity", "city", "town"],
  count: [
    "pickleballcourts",
    "courtspickleball",
    "courtcount",
    "courts",
    "numberofcourts",
    "noofcourts",
    "numcourts",
    "ofcourts",
    "totalcourts",
    "count",
  ],
  indoor: ["indoor", "indoors", "isindoor", "indooroutdoor", "indoororoutdoor", "setting"],
  outdoor: ["outdoor", "outdoors"],
  building: ["building"],
  surface: ["surface", "surfacetype", "courtsurface"],
  sport: ["sport", "sports", "sporttype", "activity"],
  pickleball: ["pickleball"],
  access: ["access", "accesstype", "publicprivate"],
  leisure: ["leisure"],
  osmId: ["osmid", "@id"],
  osmType: ["osmtype", "@type"],
};

export type Column = keyof typeof SPELLINGS;
export type Cells = Partial<Record<Column, string>>;

/** A line of a CSV file or an element of a JSON one: its cells, or why they can't be read. */
export type SourceRow = { where: string } & ({ cells: Cells } | { problem: string });

/** "Latitude (°)", "@lat" and "LAT" are one heading. Only Overpass puts "@" before id and type. */
function headingKey(heading: string): string {
  const folded = foldText(heading).trim();
  if (folded === "@id" || folded === "@type") return folded;
  return folded.replace(/\(.*\)|[^a-z0-9]/g, "");
}

/** Where each column that we know is among these headings. */
export function findColumns(headings: string[]): Map<Column, number> {
  const keys = headings.map(headingKey);
  const columns = new Map<Column, number>();
  for (const [column, spellings] of Object.entries(SPELLINGS)) {
    const spelling = spellings.find((each) => keys.includes(each));
    if (spelling) columns.set(column as Column, keys.indexOf(spelling));
  }
  return columns;
}

// What spreadsheets and databases write for "nothing here".
const NOTHING = /^(|-+|—|n\/?a|#n\/a|null|nan|unknown|\\n)$/i;

export function readCells(columns: Map<Column, number>, values: string[]): Cells {
  const cells: Cells = {};
  for (const [column, index] of columns) {
    const value = (values[index] ?? "")
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim();
    if (!NOTHING.test(value)) cells[column] = value;
  }
  return cells;
}
