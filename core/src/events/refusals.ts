export const eventRefusals = {
  event_cancelled: [409, "This game was cancelled."],
  event_past: [409, "This game has started, so it can't be changed."],
  /** Details: `opensAt`. */
  signups_not_open: [409, "Sign-ups for this game aren't open yet."],
  /** Details: `duprMin`, `duprMax`. */
  dupr_missing: [403, "Add your DUPR in Profile"],
  /** Details: `duprMin`, `duprMax`, `dupr`. */
  dupr_out_of_range: [403, "Your DUPR is outside this game's range."],
  /** Details: `going`. */
  limit_below_going: [409, "More players than that are already going."],
  /** Details: `editCount`. */
  edit_conflict: [409, "Another host changed this game while you were editing it."],
  waitlist_full: [409, "The waitlist is full."],
  not_waitlisted: [409, "They are no longer on the waitlist."],
  guests_not_allowed: [403, "Only a host can add guests to this game."],
  guest_needs_player: [409, "Join the game before you add a guest."],
  guest_limit: [409, "You have added as many guests as this game allows."],
  /** Details: `nextNudgeAt`. */
  nudged_recently: [429, "This game's players were nudged in the last 24 hours."],
  event_not_shared: [409, "This game isn't shared to that group. A host can add the group."],
} as const;
