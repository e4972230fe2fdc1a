export { activeMemberIds, requireAdmin, requireMember, type Seat } from "./access";
export { lockGroup } from "./locks";
export { chatSummaries, groupCreated, groupDeleting, memberJoined, memberLeft } from "./signals";
