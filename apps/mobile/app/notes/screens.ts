import { NotePage } from './note';
import { NotesPage } from './notes';

export const noteScreens = {
  Notes: { screen: NotesPage, linking: 'notes' },
  Note: { screen: NotePage, linking: 'notes/edit' },
};
