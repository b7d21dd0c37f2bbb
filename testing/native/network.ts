const listeners = new Set();
let isConnected = true;

export const getNetworkStateAsync = async () => ({ isConnected });

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setOnline(online) {
  isConnected = online;
  listeners.forEach((listener) => listener({ isConnected }));
}
