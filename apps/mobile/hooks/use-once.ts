import { useRef } from 'react';

/** Guards against a double tap: work runs again only after it has finished and reported that it did not succeed. */
export function useOnce() {
  const taken = useRef(false);
  return (work: () => Promise<boolean>): void => {
    if (taken.current) return;
    taken.current = true;
    let succeeded = false;
    void work()
      .then((outcome) => (succeeded = outcome))
      .finally(() => (taken.current = succeeded));
  };
}
