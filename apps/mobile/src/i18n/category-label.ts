import type { CategoryView } from '@cardfold/core/ledger';
import type { TFunction } from 'i18next';

export const categoryLabel = ({ name, key }: CategoryView, t: TFunction): string =>
  name ?? t(`categoryNames.${key ?? 'none'}`);
