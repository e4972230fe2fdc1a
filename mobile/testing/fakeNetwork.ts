const listeners = new Set<() => void>();

export const fakeNetwork = {
  up: true,
  announceChange: () => listeners.forEach((listener) => listener()),
};

export const fakeNetInfo = {
  configure: () => undefined,
  addEventListener(listener: () => void) {
    listeners.add(listener);
    listener();
    return () => listeners.delete(listener);
  },
};
