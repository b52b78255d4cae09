import type { CategoryView } from '@cardfold/core/ledger';
import type { Id } from '@cardfold/core/rows';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { i18n } from 'i18next';
import { iconNamed, type IconName } from '@/components/ui';
import type { Palette } from '@/constants/theme';
import { categoryLabel } from '@/src/i18n/category-label';
import { selectCategories } from '@/src/store/selectors/books';
import { selectLanguage } from '@/src/store/selectors/user';
import { usePalette } from './use-look';
import { useApp, useAppSelector } from './use-store';

export interface ShownCategory extends CategoryView {
  label: string;
  icon: IconName;
  color: string;
}

// Shared between all the rows of a list.
const dress = weakMapMemoize((views: CategoryView[], palette: Palette, words: i18n, language: string) => {
  const all = views.map((view, at): ShownCategory => ({
    ...view,
    label: categoryLabel(view, words.getFixedT(language)),
    icon: iconNamed(view.icon),
    color: palette.chart[at % palette.chart.length] ?? palette.accent,
  }));
  return { all, byId: new Map<Id | null, ShownCategory>(all.map((category) => [category.id, category])) };
});

/** Every category that the user can meet, with its name in their language, its icon and its colour. */
export function useCategories() {
  return dress(useAppSelector(selectCategories), usePalette(), useApp().i18n, useAppSelector(selectLanguage));
}
