import type * as Phone from './notifications';

export const canNotify = false;
export const mayNotify: typeof Phone.mayNotify = async () => false;
export const askToNotify: typeof Phone.askToNotify = async () => false;
export const withdrawNotification: typeof Phone.withdrawNotification = async () => {};
export const planNotification: typeof Phone.planNotification = async () => {};
