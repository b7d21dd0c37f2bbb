import * as Notifications from 'expo-notifications';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** A moment, or a full hour of local time each week. Weekday 0 is Sunday. */
  at: Date | { weekday: number; hour: number };
}

/** False in a browser, which can't show a notification once its tab is closed. */
export const canNotify: boolean = true;

// Without a handler, a notification that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Silent, since the timegrapher may be listening.
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// On Android, `granted` stays true while the app's notifications are switched off.
const allowed = ({ status }: { status: string }) => status === 'granted';

export async function mayNotify(): Promise<boolean> {
  return allowed(await Notifications.getPermissionsAsync());
}

/** Shows the system's prompt if it still can. Resolves to whether notifications are allowed. */
export async function askToNotify(): Promise<boolean> {
  return allowed(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

export function withdrawNotification(id: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(id);
}

/** Replaces any notification with the same id. A moment that has passed only cancels it. */
export async function planNotification({ id, title, body, at }: LocalNotification): Promise<void> {
  // iOS rounds the moment down to its second, and throws unless that lies ahead.
  if (at instanceof Date && at.getTime() < Date.now() + 2000) return withdrawNotification(id);
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger:
      at instanceof Date
        ? { type: DATE, date: at }
        : { type: WEEKLY, weekday: at.weekday + 1, hour: at.hour, minute: 0 },
  });
}
