import type * as Phone from "./alarms";

// A closed browser tab can't ring, so on the web the server's reminder is the only one.

export const requestAlarmPermission: typeof Phone.requestAlarmPermission = async () => false;
export const setAlarms: typeof Phone.setAlarms = async () => [];
export const watchAlarms: typeof Phone.watchAlarms = () => () => undefined;
