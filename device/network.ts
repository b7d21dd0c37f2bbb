import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** Whether the device is on a network. A server may still be out of reach. */
export async function isOnline(): Promise<boolean> {
  return (await getNetworkStateAsync()).isConnected === true;
}

/** Returns the way to stop. */
export function onNetworkChange(listener: (online: boolean) => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected === true));
  return () => subscription.remove();
}
