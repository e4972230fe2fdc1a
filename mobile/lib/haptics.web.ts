const stayStill = (): void => undefined;

export const haptics = { selection: stayStill, success: stayStill, error: stayStill };
