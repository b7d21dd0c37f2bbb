export function memorySecrets() {
  let secret = null;
  return {
    read: async () => secret,
    write: async (text) => void (secret = text),
    remove: async () => void (secret = null),
  };
}
