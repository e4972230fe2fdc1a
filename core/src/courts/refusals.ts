export const courtRefusals = {} as const;
