import { PIN_LENGTHS } from '@cardfold/core/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '@/components/ui';
import { PinPad } from './pin-pad';

/** Takes a new PIN twice. */
export function NewPin({ onChosen }: { onChosen: (pin: string) => void }) {
  const { t } = useTranslation();
  const [long, setLong] = useState(false);
  const [first, setFirst] = useState<string | null>(null);
  const [differed, setDiffered] = useState(false);
  const length = long ? PIN_LENGTHS.long : PIN_LENGTHS.short;

  const take = (pin: string) => {
    if (pin === first) return onChosen(pin);
    setDiffered(first !== null);
    setFirst(first === null ? pin : null);
  };

  return (
    <PinPad
      key={length}
      title={t(first === null ? 'lock.choose' : 'lock.repeat')}
      length={length}
      error={differed ? t('lock.differed') : undefined}
      hint={differed || first !== null ? undefined : t('lock.chooseHint')}
      onComplete={take}
    >
      {first === null && (
        <LinkButton label={t(long ? 'lock.useShort' : 'lock.useLong')} onPress={() => setLong(!long)} />
      )}
    </PinPad>
  );
}
