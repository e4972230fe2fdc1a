import { join } from "node:path";
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import type { TestPlayer } from "../../server/src/testing/player";
import { TestServer } from "../../server/src/testing/testServer";

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  // A journey that reloads with no server allows them.
  serviceWorkers: "block",
  locale: "en-US",
  timezoneId: "America/Los_Angeles",
};

interface Fixtures {
  /** The real server, on an empty database, serving the web build. */
  server: TestServer;
  /** Opens `path` on a phone of its own, signed in as `player` unless that is null. */
  openPhone(
    player: TestPlayer | null,
    path: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
  async server({}, provide) {
    const server = await TestServer.start({ WEB_DIR: join(import.meta.dirname, "../../dist/web") });
    await provide(server);
    await server.close();
  },

  async openPhone({ browser, server }, provide) {
    const phones: BrowserContext[] = [];
    const crashes: string[] = [];
    await provide(async (player, path, options) => {
      const localStorage = player ? [{ name: "paddlerack.token", value: player.token }] : [];
      const phone = await browser.newContext({
        ...PHONE,
        baseURL: server.url,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      phones.push(phone);
      phone.on("weberror", (event) => crashes.push(event.error().stack ?? event.error().message));
      const page = await phone.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(crashes, "uncaught errors in the app").toEqual([]);
  },
});

export { expect };
