export type EventServerEvents = Record<never, never>;
