import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, ListItem, ListSurface, Page } from '@/components/ui';
import { SECTION_NAMES, SECTIONS } from '@/constants/destinations';
import { useAppSelector } from '@/hooks/use-store';
import { selectDraftCount } from '@/src/store/selectors/drafts';

export function MorePage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useAppSelector(selectDraftCount);
  return (
    <Page title={t('places.More')}>
      <ListSurface>
        {SECTION_NAMES.map((name) => (
          <ListItem
            key={name}
            role="link"
            icon={SECTIONS[name]}
            title={t(`places.${name}`)}
            trailing={
              name === 'Drafts' && drafts > 0 ? <Badge tone="accent" label={String(drafts)} /> : undefined
            }
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </ListSurface>
    </Page>
  );
}
