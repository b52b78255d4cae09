export const LinkedNotesButton = (_: { transactionId: string }) => null;
