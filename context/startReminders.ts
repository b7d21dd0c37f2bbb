export async function startReminders(): Promise<void> {}
