import { defineSignal } from "../platform/signals";

/** Raised before the profile is scrubbed. Each feature removes or hands on what the user had. */
export const accountDeleting = defineSignal<{ userId: string }>();
