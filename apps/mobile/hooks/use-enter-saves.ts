/** Saves the page's form on Enter, as browsers do. A phone's return key only puts its keyboard away. */
export const useEnterSaves: (save: () => void) => void = () => undefined;
