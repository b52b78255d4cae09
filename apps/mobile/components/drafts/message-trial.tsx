import { paidOf } from '@cardfold/core/drafts';
import type { readNotice, Reading } from '@cardfold/core/notices';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Section, Surface, TextBox, Tile } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectMainCurrency } from '@/src/store/selectors/user';
import { PaymentLine } from './payment-line';

// The five vocabularies are too large for the first screen's bundle.
const loadReader = () => import('@cardfold/core/notices');

function Outcome({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const mainCurrency = useAppSelector(selectMainCurrency);
  if (reading.result === 'secret')
    return <Banner icon="shield-checkmark" message={t('drafting.trial.secret')} />;
  if (reading.result === 'ignore')
    return <Banner tone="secondary" icon="remove-circle" message={t('drafting.trial.ignore')} />;
  return (
    <Surface>
      <PaymentLine
        payment={reading.payment}
        paid={paidOf(reading.payment, mainCurrency)}
        leading={<Tile icon="checkmark" tone="income" />}
        origin={t('drafting.trial.draft')}
      />
    </Surface>
  );
}

/** Shows what would become of a text. The text lives in this component alone. */
export function MessageTrial() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [reader, setReader] = useState<{ readNotice: typeof readNotice } | null>(null);
  const [failed, setFailed] = useState(false);

  const type = (typed: string) => {
    setText(typed);
    if (!reader) loadReader().then(setReader, () => setFailed(true));
  };

  return (
    <Section title={t('drafting.trial.title')}>
      <TextBox
        multiline
        label={t('drafting.trial.label')}
        hint={t('drafting.trial.hint')}
        error={failed && !reader ? t('drafting.trial.unloaded') : undefined}
        placeholder={t('drafting.trial.example')}
        // Keeps the text from spelling services and autofill.
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        style={styles.box}
        value={text}
        onChangeText={type}
      />
      <View aria-live="polite" testID="trial-outcome">
        {reader && text.trim() !== '' && <Outcome reading={reader.readNotice({ title: '', text })} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 96 },
});
