import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const NOT_SOURCE = /^(node_modules|\.expo|generated|ios|android)$|\.test\.tsx?$/;

function* filesIn(path) {
  if (!statSync(path).isDirectory()) return yield path;
  for (const name of readdirSync(path).sort()) {
    if (!NOT_SOURCE.test(name)) yield* filesIn(join(path, name));
  }
}

/** Changes whenever a source file at or under these paths does. */
export function fingerprint(paths) {
  const hash = createHash("sha256");
  for (const path of paths) {
    for (const file of filesIn(path)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}
