import type * as Phone from './notifications';

export const canNotify = false;
export const mayNotify: typeof Phone.mayNotify = async () => false;
export const askToNotify: typeof Phone.askToNotify = async () => false;
export const cancelNotification: typeof Phone.cancelNotification = async () => {};
export const scheduleNotification: typeof Phone.scheduleNotification = async () => {};
