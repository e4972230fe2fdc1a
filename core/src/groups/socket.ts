export type GroupServerEvents = Record<never, never>;
