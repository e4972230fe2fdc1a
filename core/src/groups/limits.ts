/** Pending requests count as well as memberships. */
export const FREE_GROUP_LIMIT = 2;

/** Members and pending requests together. */
export const MAX_GROUP_SIZE = 2000;

export function isAtGroupLimit(isPro: boolean, groupsAndRequests: number): boolean {
  return !isPro && groupsAndRequests >= FREE_GROUP_LIMIT;
}
