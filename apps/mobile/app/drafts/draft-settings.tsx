import { useTranslation } from 'react-i18next';
import { BankList } from '@/components/drafts/bank-list';
import { DraftingPromise } from '@/components/drafts/drafting-promise';
import { DraftingSwitch } from '@/components/drafts/drafting-switch';
import { ListenerHealth } from '@/components/drafts/listener-health';
import { MessageTrial } from '@/components/drafts/message-trial';
import { EmptyNotice, Label, Page, Section, Surface } from '@/components/ui';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectDrafting } from '@/src/store/selectors/drafts';

export function DraftSettingsPage() {
  const { t } = useTranslation();
  const source = useApp().services.notificationSource;
  const { on } = useAppSelector(selectDrafting);
  return (
    <Page title={t('places.DraftSettings')}>
      {source ? (
        <DraftingSwitch source={source} />
      ) : (
        <EmptyNotice
          icon="logo-android"
          title={t('drafts.needsAndroid')}
          message={t('drafts.needsAndroidWhy')}
        />
      )}
      {source && on && (
        <>
          <ListenerHealth source={source} />
          <BankList source={source} />
        </>
      )}
      <MessageTrial />
      <Section title={t('drafts.howItWorks')}>
        <Surface>
          <DraftingPromise />
        </Surface>
        {on && (
          <Label variant="detail" tone="secondary">
            {t('drafting.whyMissed')}
          </Label>
        )}
      </Section>
    </Page>
  );
}
