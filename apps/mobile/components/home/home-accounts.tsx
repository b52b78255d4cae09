import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HoldingList, SharedHoldings } from '@/components/accounts/holding-list';
import { Label, LinkButton, Section } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectOverview } from '@/src/store/selectors/books';

export function HomeAccounts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { holdings } = useAppSelector(selectOverview);
  return (
    <>
      <Section
        title={t('places.Accounts')}
        action={
          <LinkButton
            label={t('common.add')}
            aria-label={t('home.addAccount')}
            onPress={() => navigation.navigate('AccountForm')}
          />
        }
      >
        {holdings.length > 0 ? (
          <HoldingList holdings={holdings} />
        ) : (
          <Label tone="secondary">{t('home.noOwnAccounts')}</Label>
        )}
      </Section>
      <SharedHoldings />
    </>
  );
}
