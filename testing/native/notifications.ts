const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');

export const { SchedulableTriggerInputTypes } = jest.requireActual(
  'expo-notifications/build/Notifications.types',
);

/** What the system holds, by identifier, with each trigger as the library hands it to the native side. */
export const scheduled = new Map();
/** `answer` is what the owner will say to the system's prompt. */
export const permission = { status: 'undetermined', answer: 'granted', prompts: 0 };

export const setNotificationHandler = () => {};

export const getPermissionsAsync = async () => ({ status: permission.status });

export async function requestPermissionsAsync() {
  if (permission.status === 'undetermined') {
    permission.prompts += 1;
    permission.status = permission.answer;
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  scheduled.set(identifier, { content, trigger: parseTrigger(trigger) });
  return identifier;
}

export const cancelScheduledNotificationAsync = async (identifier) => void scheduled.delete(identifier);

export function resetNotifications() {
  scheduled.clear();
  Object.assign(permission, { status: 'undetermined', answer: 'granted', prompts: 0 });
}
