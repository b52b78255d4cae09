import { useTranslation } from 'react-i18next';
import { RefusedEdit } from '@/components/home/refused-edit';
import { EmptyNotice, Label, Page } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectRefusedGroups } from '@/src/store/selectors/books';

export function UnsavedPage() {
  const { t } = useTranslation();
  const groups = useAppSelector(selectRefusedGroups);
  return (
    <Page title={t('unsaved.title')}>
      {groups.length === 0 ? (
        <EmptyNotice icon="cloud-done" title={t('unsaved.emptyTitle')} message={t('unsaved.emptyMessage')} />
      ) : (
        <Label tone="secondary">{t('unsaved.intro')}</Label>
      )}
      {groups.map((group) => (
        <RefusedEdit key={group.id} group={group} />
      ))}
    </Page>
  );
}
