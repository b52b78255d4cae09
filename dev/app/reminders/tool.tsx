export const ReminderTool = () => null;
