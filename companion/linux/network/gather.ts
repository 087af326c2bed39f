const GATHER_MS = 15;

/** Turns a burst of signals, such as a link's address and then its routes, into one call. */
export function gather(listener: () => void) {
  let timer: NodeJS.Timeout | undefined;
  return {
    signal() {
      timer ??= setTimeout(() => {
        timer = undefined;
        listener();
      }, GATHER_MS);
    },
    cancel: () => clearTimeout(timer),
  };
}
