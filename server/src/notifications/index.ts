export { settle } from "./inbox";
export { notify, retract, withdraw, type Notice } from "./notify";
