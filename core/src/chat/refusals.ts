export const chatRefusals = {
  message_deleted: [409, "That message was deleted."],
  too_many_pins: [409, "This chat has all the pins it can hold. Unpin one first."],
  too_many_blocks: [409, "Your block list is full. Unblock someone first."],
  everyone_needs_admin: [403, "Only admins can mention everyone."],
} as const;
