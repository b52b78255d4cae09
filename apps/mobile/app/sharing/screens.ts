import type { StaticScreenProps } from '@react-navigation/native';
export const sharingScreens = {
  Sharing: { screen: () => null, linking: 'sharing' },
  Budget: { screen: (_: StaticScreenProps<{ id: string }>) => null, linking: 'sharing/:id' },
  DeleteAccount: { screen: () => null, linking: 'settings/delete-account' },
};
