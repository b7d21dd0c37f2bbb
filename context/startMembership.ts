export async function startMembership(): Promise<void> {}
