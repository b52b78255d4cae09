export const NextReminders = () => null;
