import type { CategoryKind } from '@cardfold/core/rows';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListItem, ListSurface, Page, Segments, Tile } from '@/components/ui';
import { useCategories } from '@/hooks/use-categories';

export function CategoriesPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [kind, setKind] = useState<CategoryKind>('expense');
  const categories = useCategories().all.filter((category) => category.kind === kind && !category.foreign);
  return (
    <Page
      title={t('places.Categories')}
      actions={
        <IconButton
          filled
          icon="add"
          label={t('categories.newTitle')}
          onPress={() => navigation.navigate('CategoryForm', { kind })}
        />
      }
    >
      <Segments
        label={t('transactions.type')}
        options={[
          { value: 'expense', tone: 'expense', label: t('common.spending') },
          { value: 'income', tone: 'income', label: t('common.income') },
        ]}
        value={kind}
        onChange={setKind}
      />
      <ListSurface>
        {categories.map(({ id, label, icon, color, hidden }) => (
          <ListItem
            key={id}
            role="link"
            leading={<Tile icon={icon} size={40} tone="secondary" color={hidden ? undefined : color} />}
            title={label}
            detail={hidden ? t('categories.hidden') : undefined}
            onPress={() => navigation.navigate('CategoryForm', { id })}
          />
        ))}
      </ListSurface>
    </Page>
  );
}
