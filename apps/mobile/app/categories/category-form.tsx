import { categoryEdit, categoryFormSchema } from '@cardfold/core/categories';
import type { CategoryKind } from '@cardfold/core/rows';
import type { StaticScreenProps } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CategoryRemoval } from '@/components/categories/category-removal';
import { IconPicker } from '@/components/categories/icon-picker';
import { ActionButton, FormText, GonePage, ListSurface, Page, SwitchItem } from '@/components/ui';
import { useCategories, type ShownCategory } from '@/hooks/use-categories';
import { useEnterSaves } from '@/hooks/use-enter-saves';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useLingering } from '@/hooks/use-lingering';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectBooks } from '@/src/store/selectors/books';

const EDITED = { shouldDirty: true };

function CategoryEditor({ category, kind }: { category: ShownCategory | undefined; kind: CategoryKind }) {
  const { t } = useTranslation();
  const { newId } = useApp();
  const save = useSave();
  const { tables, userId } = useAppSelector(selectBooks);
  const others = useCategories().all.filter(
    (other) => other.kind === kind && !other.foreign && other.id !== category?.id,
  );
  const { control, setValue, submit, isDirty } = useSchemaForm(
    () => categoryFormSchema(others.map(({ label }) => label)),
    {
      name: category?.label ?? '',
      icon: (category?.icon ?? 'pricetag') as string,
      hidden: category?.hidden ?? false,
    },
  );
  const [icon, hidden] = useWatch({ control, name: ['icon', 'hidden'] });
  const leave = useLeaveGuard(isDirty);

  const finish = () =>
    submit((details) => {
      // A built-in category that keeps its name goes on following the language.
      const name = category?.key && details.name === t(`categoryNames.${category.key}`) ? null : details.name;
      return save([
        categoryEdit(
          category ?? { id: newId(), key: null, kind },
          { ...details, name },
          tables.category,
          userId,
        ),
      ]);
    }, leave);
  useEnterSaves(finish);

  return (
    <Page
      title={t(category ? 'categories.edit' : 'categories.newTitle')}
      actions={
        category?.key === null && <CategoryRemoval category={category} heirs={others} onRemoved={leave} />
      }
      footer={<ActionButton label={t('common.save')} onPress={finish} />}
    >
      <FormText control={control} name="name" autoFocus={!category} label={t('categories.name')} />
      {category && (
        <ListSurface>
          <SwitchItem
            title={t('categories.hide')}
            detail={t('categories.hideDetail')}
            value={hidden}
            onChange={(value) => setValue('hidden', value, EDITED)}
          />
        </ListSurface>
      )}
      <IconPicker value={icon} onChange={(chosen) => setValue('icon', chosen, EDITED)} />
    </Page>
  );
}

/** `kind` is a new category's. */
export function CategoryFormPage({
  route: { params },
}: StaticScreenProps<{ id?: string; kind?: string } | undefined>) {
  const { t } = useTranslation();
  const category = useLingering(useCategories().all.find(({ id, foreign }) => id === params?.id && !foreign));
  if (params?.id && !category) return <GonePage title={t('categories.edit')} />;
  return (
    <CategoryEditor
      key={params?.id}
      category={category}
      kind={category?.kind ?? (params?.kind === 'income' ? 'income' : 'expense')}
    />
  );
}
