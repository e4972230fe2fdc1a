export { endPro, grantPro } from "./subscriptions";
