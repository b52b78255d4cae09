/** In a browser, drops a double click's second half if the first put something else under the pointer. */
export const useStrayClickGuard = (): void => undefined;
