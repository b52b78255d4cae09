import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/hooks/use-store';
import { selectDraftCount } from '@/src/store/selectors/drafts';
import { LinkStrip } from './link-strip';

/** Home's count of the drafts that are waiting. */
export function DraftsNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectDraftCount);
  if (count === 0) return null;
  return (
    <LinkStrip
      icon="file-tray-full"
      tone="accent"
      label={t('drafts.waiting', { count })}
      onPress={() => navigation.navigate('Drafts')}
    />
  );
}
