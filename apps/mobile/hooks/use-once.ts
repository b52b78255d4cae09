import { useRef } from 'react';

/** Guards against a double tap: work runs again only after it has finished without success. */
export function useOnce() {
  const taken = useRef(false);
  return (work: () => Promise<boolean>, onSuccess?: () => void): void => {
    if (taken.current) return;
    taken.current = true;
    void work().then(
      (succeeded) => {
        taken.current = succeeded;
        if (succeeded) onSuccess?.();
      },
      (error: unknown) => {
        taken.current = false;
        throw error;
      },
    );
  };
}
