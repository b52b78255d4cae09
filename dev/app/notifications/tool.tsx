export const NotificationTool = () => null;
