export const accountRefusals = {
  pro_required: [402, "That needs Pro."],
} as const;
