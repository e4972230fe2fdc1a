export { settle } from "./inbox";
export { notify, retract, type Notice } from "./notify";
