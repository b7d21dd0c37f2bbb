/** A phone runs one copy of the app, which has its storage to itself. */
export async function claimStorage(): Promise<void> {}
