// PostgreSQL's classes 08, 53 and 57 are lost connections, exhausted resources and shutdowns.
const OUTAGE_CODE =
  /^(08|53|57|SQLITE_(FULL|BUSY|IOERR)|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /Connection terminated|not queryable|timeout exceeded when trying to connect/;

function codeOf(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

export function isOutage(error: unknown): boolean {
  return OUTAGE_CODE.test(codeOf(error)) || OUTAGE_MESSAGE.test(String(error));
}

export function isDeadlock(error: unknown): boolean {
  return codeOf(error) === "40P01";
}
