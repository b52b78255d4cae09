/** Has the browser ask before its tab reloads or closes. Phones have neither. */
export const useUnloadWarning: (needed: boolean) => void = () => undefined;
