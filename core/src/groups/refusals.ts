import { FREE_GROUP_LIMIT, MAX_GROUP_SIZE } from "./limits";

export const groupRefusals = {
  invalid_code: [404, "Invalid code"],
  group_limit: [
    402,
    `A free account can be in ${FREE_GROUP_LIMIT} groups. Go Pro, or leave one first.`,
  ],
  group_full: [409, `This group is full: it can hold ${MAX_GROUP_SIZE} players.`],
  removed_from_group: [403, "You were removed from this group. Ask an admin to allow you back."],
  successor_required: [409, "Choose another member to take over the group before you leave."],
} as const;
