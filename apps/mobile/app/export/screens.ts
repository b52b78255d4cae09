import { ExportPage } from './export';

export const exportScreens = {
  Export: { screen: ExportPage, linking: 'export' },
};
