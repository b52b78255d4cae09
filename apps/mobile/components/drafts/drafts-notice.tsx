export const DraftsNotice = () => null;
