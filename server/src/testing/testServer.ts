import { FEATURES } from "../features";
import type { Clock } from "../platform/clock";
import { openContext, type Context } from "../platform/context";
import { readSettings } from "../platform/settings";
import { JOBS, startServer, type RunningServer } from "../server";
import { ApiClient } from "./client";
import { createPlayers, type TestPlayer, type Traits } from "./player";
import { createStorage, type Storage } from "./storage";

type Environment = Record<string, string | undefined>;

/** Follows real time until it is set or advanced, and then stands still. */
export class TestClock implements Clock {
  private fixed: number | undefined;

  now(): number {
    return this.fixed ?? Date.now();
  }

  set(instant: string): void {
    this.fixed = Date.parse(instant);
  }

  advance(milliseconds: number): void {
    this.fixed = this.now() + milliseconds;
  }
}

/** The real server on a free loopback port, with a database of its own. Jobs run when asked. */
export class TestServer {
  context!: Context;
  running!: RunningServer;

  private constructor(
    /** The settings, for a command that should use the same database. */
    readonly environment: Environment,
    readonly clock: TestClock,
    private readonly storage?: Storage,
  ) {}

  static async start(settings: Environment = {}): Promise<TestServer> {
    const storage = await createStorage();
    const environment = { PORT: "0", LOG_LEVEL: "error", ...storage.environment, ...settings };
    return new TestServer(environment, new TestClock(), storage).resume();
  }

  get url(): string {
    return this.running.url;
  }

  get signedOut(): ApiClient {
    return new ApiClient(this.url);
  }

  /** A second server on the same database and clock. Stop it before closing this one. */
  twin(): Promise<TestServer> {
    return new TestServer({ ...this.environment, PORT: "0" }, this.clock).resume();
  }

  async player(name: string, traits?: Traits): Promise<TestPlayer> {
    const [player] = await createPlayers(this.context, this.url, [name], traits);
    return player as TestPlayer;
  }

  players(count: number, traits?: Traits): Promise<TestPlayer[]> {
    const names = Array.from({ length: count }, (_, index) => `Player ${index + 1}`);
    return createPlayers(this.context, this.url, names, traits);
  }

  async runJobs(): Promise<void> {
    for (const job of JOBS) await job.run(this.context);
  }

  stop(): Promise<void> {
    return this.running.close();
  }

  /** Starts again after `stop`, on the same port and data. */
  async resume(): Promise<this> {
    this.context = await openContext(readSettings(this.environment), this.clock, FEATURES);
    this.running = await startServer(this.context);
    this.environment.PORT = new URL(this.url).port;
    return this;
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.resume();
  }

  async close(): Promise<void> {
    await this.stop();
    await this.storage?.remove();
  }
}
