import { DraftFormPage } from './draft-form';
import { DraftSettingsPage } from './draft-settings';
import { DraftsPage } from './drafts';

export const draftScreens = {
  Drafts: { screen: DraftsPage, linking: 'drafts' },
  DraftForm: { screen: DraftFormPage, linking: 'drafts/:id' },
  DraftSettings: { screen: DraftSettingsPage, linking: 'settings/drafts' },
};
