export { requireShareableEvent } from "./access";
export { eventCancelled, eventChanged, eventShared } from "./signals";
