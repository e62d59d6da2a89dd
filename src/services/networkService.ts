import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkService {
  /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetworkService: NetworkService = {
  subscribe(listener) {
    const handleState = (state: NetworkState): void => listener(state.isConnected !== false);
    void getNetworkStateAsync().then(handleState);
    const subscription = addNetworkStateListener(handleState);
    return () => subscription.remove();
  },
};
