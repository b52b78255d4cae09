export const draftScreens = {
  Drafts: { screen: () => null, linking: 'drafts' },
  DraftSettings: { screen: () => null, linking: 'settings/drafts' },
};
