import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import subsetFont from "subset-font";

const ICONS = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";
const SOURCES = ["app", "components", "constants", "hooks", "lib", "screens", "services"];
const OUTPUT = "mobile/generated/icons.woff2";

/** Cuts Ionicons down to the icons whose names appear as strings in the app, in both styles. */
export async function buildIconFont() {
  const glyphs = JSON.parse(await readFile(`${ICONS}/glyphmaps/Ionicons.json`, "utf8"));
  const used = new Set();
  for (const folder of SOURCES.map((name) => join("mobile", name))) {
    const names = await readdir(folder, { recursive: true });
    for (const name of names.filter((each) => /\.tsx?$/.test(each))) {
      const source = await readFile(join(folder, name), "utf8");
      for (const [, word] of source.matchAll(/"([a-z-]+)"/g)) {
        if (Object.hasOwn(glyphs, word)) used.add(glyphs[word]).add(glyphs[`${word}-outline`]);
      }
    }
  }
  used.delete(undefined);

  const whole = await readFile(`${ICONS}/Fonts/Ionicons.ttf`);
  const subset = await subsetFont(whole, String.fromCodePoint(...used), { targetFormat: "woff2" });
  await mkdir(dirname(OUTPUT), { recursive: true });
  await writeFile(OUTPUT, subset);
  return resolve(OUTPUT);
}
