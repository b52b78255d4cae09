/** The bottom tabs, each with its icon. */
export const TABS = {
  Home: 'home',
  Transactions: 'list',
  Reports: 'pie-chart',
  More: 'grid',
} as const;

/** What More lists on a phone, and the sidebar on a wide screen. */
export const SECTIONS = {
  Accounts: 'wallet',
  Drafts: 'file-tray',
  Reminders: 'alarm',
  Goals: 'flag',
  Notes: 'document-text',
  Sharing: 'people',
  Settings: 'settings',
} as const;

export type TabName = keyof typeof TABS;
export type SectionName = keyof typeof SECTIONS;

export const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

export const isTab = (name: string): name is TabName => name in TABS;
export const isSection = (name: string): name is SectionName => name in SECTIONS;
