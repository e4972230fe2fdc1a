import { parse, type Info } from "csv-parse/sync";
import { findColumns, readCells, type Column, type SourceRow } from "./columns";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN_ROWS = 30;

interface Line {
  number: number;
  values: string[];
}

function readLines(
  text: string,
  delimiter: string,
  to?: number,
): { lines: Line[]; isCutShort: boolean } {
  const lines: Line[] = [];
  let isCutShort = false;
  let number = 1;
  parse(text, {
    delimiter,
    to,
    record_delimiter: "\n",
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_error: true,
    on_skip: () => void (isCutShort = true),
    on_record(values: string[], info: Info) {
      lines.push({ number, values });
      number = info.lines + 1;
      return [];
    },
  });
  if (isCutShort) lines.push({ number, values: [] });
  return { lines, isCutShort };
}

function hasPosition(columns: Map<Column, number>): boolean {
  return (columns.has("lat") && columns.has("lng")) || columns.has("position");
}

/** The header is the first row that names a position, so titles and notes may come before it. */
function findHeader(text: string): Line & { delimiter: string } {
  const headers = DELIMITERS.flatMap((delimiter) => {
    const { lines } = readLines(text, delimiter, HEADER_WITHIN_ROWS);
    const header = lines.find(({ values }) => hasPosition(findColumns(values)));
    return header ? [{ ...header, delimiter }] : [];
  });
  const [header] = headers.sort((a, b) => b.values.length - a.values.length);
  if (header) return header;
  throw new Error(
    `found no header row with latitude and longitude columns in the first ${HEADER_WITHIN_ROWS} rows. Name them "lat" and "lng"; an address alone can't be placed on the map.`,
  );
}

export function readCsv(contents: string): SourceRow[] {
  const text = contents.replace(/\r\n?/g, "\n");
  const header = findHeader(text);
  const columns = findColumns(header.values);
  const { lines, isCutShort } = readLines(text, header.delimiter);
  if (isCutShort) {
    throw new Error(`a quotation mark on line ${lines.at(-1)?.number} is never closed.`);
  }

  const isFilled = (value: string): boolean => value.trim() !== "";
  const isHeader = (values: string[]): boolean => values.join() === header.values.join();
  return lines
    .filter(
      ({ number, values }) => number > header.number && values.some(isFilled) && !isHeader(values),
    )
    .map(({ number, values }) => {
      const where = `line ${number}`;
      return values.slice(header.values.length).some(isFilled)
        ? {
            where,
            problem: `more cells than headings; put quotes round text that holds "${header.delimiter}"`,
          }
        : { where, cells: readCells(columns, values) };
    });
}
