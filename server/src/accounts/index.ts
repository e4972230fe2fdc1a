export { loadPlayers } from "./players";
export { findSession, issueSession } from "./sessions";
export { accountDeleting } from "./signals";
export { insertUser, loadUser, lockUser, requirePro, type NewUser, type UserRow } from "./users";
