import { expect, test } from "vitest";
import { readSettings } from "./settings";

test("with nothing set, the server is private to this machine", () => {
  expect(readSettings({ HOST: " ", DATABASE_URL: "" })).toMatchObject({ HOST: "127.0.0.1" });
});

test("a public address loses its trailing slash", () => {
  expect(readSettings({ PUBLIC_URL: "https://Club.example/" }).PUBLIC_URL).toBe(
    "https://club.example",
  );
});

test("each wrong setting is named", () => {
  const read = () => readSettings({ PORT: "http", DATABASE_URL: "mysql://db", PUBLIC_URL: "club" });
  expect(read).toThrow(/PORT.*\nDATABASE_URL.*\nPUBLIC_URL/);
});
