export const widget = null;
