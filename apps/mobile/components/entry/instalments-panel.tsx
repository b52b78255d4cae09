import { FEWEST_INSTALMENTS, MOST_INSTALMENTS } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { NumberGrid } from '@/components/cards/number-grid';
import { useCardWords } from '@/components/cards/use-card-words';
import { ActionButton, Label, ListSurface, Panel, Stepper, SwitchItem } from '@/components/ui';
import type { EntryState } from './use-entry-input';

export function InstalmentsPanel({
  entry: { input, card, written, change },
  onClose,
}: {
  entry: EntryState;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { schedule } = useCardWords();
  const { instalments: count, firstIndex } = input;
  const running = firstIndex > 1;
  const step = (by: number) => () => change({ firstIndex: firstIndex + by });
  const preview = card && count > 1 && schedule(card, written);

  return (
    <Panel title={t('plans.instalments')} onClose={onClose}>
      <Label
        variant={preview ? 'control' : 'detail'}
        tone={preview ? 'accent' : 'secondary'}
        aria-live="polite"
      >
        {preview || t('plans.howMany')}
      </Label>
      <NumberGrid
        label={t('plans.howMany')}
        from={FEWEST_INSTALMENTS}
        to={MOST_INSTALMENTS}
        other={{ value: 1, label: t('plans.single') }}
        value={count}
        onChange={(instalments) => change({ instalments })}
      />
      <ListSurface>
        <SwitchItem
          title={t('plans.alreadyRunning')}
          detail={running ? t('plans.alreadyRunningHint') : undefined}
          value={running}
          onChange={(on) =>
            change({ firstIndex: on ? 2 : 1, instalments: Math.max(count, FEWEST_INSTALMENTS) })
          }
        />
      </ListSurface>
      {running && (
        <Stepper
          title={t('plans.indexOf', { index: firstIndex, total: count })}
          detail={t('plans.nextInstalment')}
          previous={{ label: t('plans.earlier'), disabled: firstIndex <= 2, onPress: step(-1) }}
          next={{ label: t('plans.later'), disabled: firstIndex >= count, onPress: step(1) }}
        />
      )}
      <ActionButton label={t('common.done')} onPress={onClose} />
    </Panel>
  );
}
