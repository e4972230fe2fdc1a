export { requireVisibleCourt } from "./visibility";
