import { dayOf } from '@cardfold/core/calendar';
import type { Review } from '@cardfold/core/drafts';
import type { Transaction } from '@cardfold/core/rows';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Inline, Label, LinkButton, Surface, Tile } from '@/components/ui';
import { useCategories } from '@/hooks/use-categories';
import { useDayName } from '@/hooks/use-day-name';
import { useFormats } from '@/hooks/use-formats';
import { LinkStrip } from './link-strip';
import { PaymentLine } from './payment-line';

function TwinWarning({ twin }: { twin: Transaction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayName = useDayName();
  const category = useCategories().byId.get(twin.categoryId);
  const entry = [twin.note ?? category?.label, dayName(twin.date)].filter(Boolean).join(' · ');
  return (
    <LinkStrip
      tone="warning"
      icon="copy"
      label={t('drafts.twin', { entry })}
      onPress={() => navigation.navigate('Entry', { id: twin.id })}
    />
  );
}

export function DraftItem({ review, onDiscard }: { review: Review; onDiscard: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const dayName = useDayName();
  const { draft, paid, account, categoryId, twin } = review;
  const category = useCategories().byId.get(categoryId);
  return (
    <Surface
      testID="draft"
      role="group"
      aria-label={`${draft.merchant ?? draft.app.name}, ${formats.money(paid.minor, paid.currency)}`}
    >
      <PaymentLine
        payment={draft}
        paid={paid}
        origin={draft.app.name}
        time={`${dayName(dayOf(draft.postedAt))}, ${formats.moment(draft.postedAt, 'time')}`}
        leading={<Tile icon={category?.icon ?? 'pricetag'} color={category?.color} />}
        detail={[category?.label, account?.name].filter(Boolean).join(' · ')}
      />
      {account && account.currency !== paid.currency && (
        <Label variant="detail" tone="secondary">
          {t('drafts.asksBilled', { currency: account.currency })}
        </Label>
      )}
      {twin && <TwinWarning twin={twin} />}
      <Inline wrap spread>
        <Inline wrap gap="gutter" style={styles.lesser}>
          <LinkButton tone="secondary" label={t('drafts.discard')} onPress={onDiscard} />
          <LinkButton
            label={t('drafts.edit')}
            onPress={() => navigation.navigate('DraftForm', { id: draft.id })}
          />
        </Inline>
        <ActionButton
          compact
          quiet={twin !== null}
          label={t('drafts.approve')}
          style={styles.approve}
          onPress={() => navigation.navigate('Entry', { draftId: draft.id })}
        />
      </Inline>
    </Surface>
  );
}

// Approve stays narrow beside the others, and fills the line when it has to wrap.
const styles = StyleSheet.create({
  lesser: { flexGrow: 4, flexShrink: 1 },
  approve: { flexGrow: 1 },
});
