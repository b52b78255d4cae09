import { dayOf } from '@cardfold/core/calendar';
import type { Draft, Review } from '@cardfold/core/drafts';
import type { Transaction } from '@cardfold/core/rows';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ACCOUNT_ICONS } from '@/components/accounts/account-look';
import {
  ActionButton,
  Badge,
  Banner,
  Inline,
  Label,
  LinkButton,
  Surface,
  Tile,
  useToast,
} from '@/components/ui';
import { useCategories } from '@/hooks/use-categories';
import { useDayName } from '@/hooks/use-day-name';
import { useFormats } from '@/hooks/use-formats';
import { useAttempt } from '@/hooks/use-save';
import { useAppDispatch } from '@/hooks/use-store';
import { discardDraft, reopenDraft } from '@/src/store/actions/drafts';
import { PaymentLine } from './payment-line';

function TwinWarning({ twin }: { twin: Transaction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayName = useDayName();
  const category = useCategories().byId.get(twin.categoryId);
  const entry = [twin.note ?? category?.label, dayName(twin.date)].filter(Boolean).join(' · ');
  return (
    <Banner
      tone="warning"
      icon="copy"
      message={t('drafts.twin', { entry })}
      action={{ label: t('drafts.showTwin'), onPress: () => navigation.navigate('Entry', { id: twin.id }) }}
    />
  );
}

function DraftActions({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();

  const discard = async () => {
    if (!(await attempt(dispatch(discardDraft(draft))))) return;
    toast(t('drafts.discarded'), {
      label: t('common.undo'),
      onPress: () => void attempt(dispatch(reopenDraft(draft))),
    });
  };

  return (
    <Inline wrap spread>
      <Inline wrap gap="gutter" style={styles.lesser}>
        <LinkButton tone="secondary" label={t('drafts.discard')} onPress={() => void discard()} />
        <LinkButton
          label={t('drafts.edit')}
          onPress={() => navigation.navigate('DraftForm', { id: draft.id })}
        />
      </Inline>
      <ActionButton
        compact
        label={t('drafts.approve')}
        style={styles.approve}
        onPress={() => navigation.navigate('Entry', { draftId: draft.id })}
      />
    </Inline>
  );
}

export function DraftItem({ review: { draft, paid, account, categoryId, twin } }: { review: Review }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dayName = useDayName();
  const category = useCategories().byId.get(categoryId);
  const time = `${dayName(dayOf(draft.postedAt))}, ${formats.moment(draft.postedAt, 'time')}`;
  return (
    <Surface
      testID="draft"
      role="group"
      aria-label={`${draft.merchant ?? draft.app.name}, ${formats.money(paid.minor, paid.currency)}`}
    >
      <Inline wrap spread gap="xs">
        <Label variant="small" tone="secondary" numberOfLines={1}>
          {draft.app.name}
        </Label>
        <Label variant="small" tone="secondary">
          {time}
        </Label>
      </Inline>
      <PaymentLine
        payment={draft}
        paid={paid}
        leading={<Tile icon={category?.icon ?? 'pricetag'} color={category?.color} />}
        detail={category?.label}
      >
        {account && <Badge icon={ACCOUNT_ICONS[account.type]} label={account.name} />}
      </PaymentLine>
      {account && account.currency !== paid.currency && (
        <Label variant="detail" tone="secondary">
          {t('drafts.asksBilled', { currency: account.currency })}
        </Label>
      )}
      {twin && <TwinWarning twin={twin} />}
      <DraftActions draft={draft} />
    </Surface>
  );
}

// Approve keeps its own width beside the others, and fills the line when it has to wrap.
const styles = StyleSheet.create({
  lesser: { flexGrow: 4, flexShrink: 1 },
  approve: { flexGrow: 1 },
});
