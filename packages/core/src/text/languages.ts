export const LANGUAGES = ['en', 'de', 'fr', 'tr', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

export const isLanguage = (code: unknown): code is Language => LANGUAGES.includes(code as Language);
