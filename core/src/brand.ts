export const APP_NAME = "Paddle Rack";
export const COMMAND_NAME = "paddlerack";
export const LINK_SCHEME = "paddlerack";
