import type { Transaction } from '@cardfold/core/rows';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem, Tile } from '@/components/ui';
import { useCategories } from '@/hooks/use-categories';

type PlanHeadingProps = { instalment: Transaction } & Omit<ComponentProps<typeof ListItem>, 'title'>;

/** A row that names a purchase as its instalments do. */
export function PlanHeading({ instalment, ...rest }: PlanHeadingProps) {
  const { t } = useTranslation();
  const category = useCategories().byId.get(instalment.categoryId);
  return (
    <ListItem
      {...rest}
      leading={<Tile icon={category?.icon ?? 'layers'} color={category?.color} />}
      title={instalment.note || category?.label || t('plans.title')}
    />
  );
}
