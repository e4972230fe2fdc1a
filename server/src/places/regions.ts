import { searchKey } from "./searchKey";

/** A state or province. */
export interface Region {
  /** As in an address: "ME". */
  short: string;
  /** "Maine, United States". */
  full: string;
  /** What may be typed after a town's name, as search keys. */
  spellings: string[];
}

// GeoNames numbers the regions of these countries; their own players use postal abbreviations.
const POSTAL: Record<string, string> = {
  "CA.01": "AB",
  "CA.02": "BC",
  "CA.03": "MB",
  "CA.04": "NB",
  "CA.05": "NL",
  "CA.07": "NS",
  "CA.08": "ON",
  "CA.09": "PE",
  "CA.10": "QC",
  "CA.11": "SK",
  "CA.12": "YT",
  "CA.13": "NT",
  "CA.14": "NU",
  "AU.01": "ACT",
  "AU.02": "NSW",
  "AU.03": "NT",
  "AU.04": "QLD",
  "AU.05": "SA",
  "AU.06": "TAS",
  "AU.07": "VIC",
  "AU.08": "WA",
};
const NICKNAMES: Record<string, string> = { US: "USA", GB: "UK", AE: "UAE" };

const countryNames = new Intl.DisplayNames("en", { type: "region" });

export function describeRegion(countryCode: string, adminCode: string, name?: string): Region {
  const country = countryNames.of(countryCode) ?? countryCode;
  const postal = countryCode === "US" ? adminCode : POSTAL[`${countryCode}.${adminCode}`];
  const regions = [postal, name, ""].filter((text) => text !== undefined);
  const countries = [country, countryCode, NICKNAMES[countryCode] ?? ""];
  return {
    short: postal ?? country,
    full: name ? `${name}, ${country}` : country,
    spellings: regions.flatMap((region) => countries.map((each) => searchKey(`${region} ${each}`))),
  };
}
