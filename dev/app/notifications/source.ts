export const notificationSource = null;
