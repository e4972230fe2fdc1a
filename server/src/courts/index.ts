export { requireVisibleCourt } from "./visibility";
export { describeReport } from "./import/describeReport";
export { importCourts } from "./import/importCourts";
