export const courtRefusals = {
  possible_duplicate: [409, "Possible duplicate"],
  too_many_pending_courts: [
    409,
    "You have many courts awaiting approval. Add more once they are checked.",
  ],
  too_many_favorites: [409, "Your favourites are full. Remove one to add another."],
} as const;
