type Listener = (state: { isConnected: boolean; isInternetReachable: boolean }) => void;

const listeners = new Set<Listener>();

export const fakeNetwork = { up: true };

export const fakeNetInfo = {
  configure: () => undefined,
  addEventListener(listener: Listener) {
    listeners.add(listener);
    void fakeNetInfo.refresh();
    return () => listeners.delete(listener);
  },
  async refresh() {
    for (const listener of listeners)
      listener({ isConnected: true, isInternetReachable: fakeNetwork.up });
  },
};
