import type { Palette } from '@/constants/theme';

/** Makes scroll bars and the window's frame match the app, and tells screen readers its language. */
export function dressSystem({ palette, language }: { palette: Palette; language: string }): void {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = palette.dark ? 'dark' : 'light';
  for (const meta of document.querySelectorAll('meta[name=theme-color]'))
    meta.setAttribute('content', palette.page);
}
