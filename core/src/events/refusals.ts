export const eventRefusals = {} as const;
