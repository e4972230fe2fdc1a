export { loadPlayers } from "./players";
export { issueResetLink } from "./passwordReset";
export { hashPassword, savePasswordHash } from "./passwords";
export { findSession, issueSession } from "./sessions";
export { accountDeleting } from "./signals";
export {
  findUserByEmail,
  insertUser,
  insertUserIfEmailFree,
  loadUser,
  lockUser,
  requirePro,
  updateUser,
  type NewUser,
  type UserRow,
} from "./users";
