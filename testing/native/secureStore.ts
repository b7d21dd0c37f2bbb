export const keychain = new Map();
export const AFTER_FIRST_UNLOCK = 0;
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export const getItemAsync = async (key) => keychain.get(checked(key)) ?? null;
export const setItemAsync = async (key, value) => void keychain.set(checked(key), value);
export const deleteItemAsync = async (key) => void keychain.delete(checked(key));
