export const deviceBackgroundRunner = () => null;
