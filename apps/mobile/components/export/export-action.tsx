import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionButton, Banner, Inline, Label, LinkButton, Meter, useToast } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { exportFile, type ExportOutcome, type ExportRequest } from '@/src/store/actions/export';
import { selectEntriesToExport } from '@/src/store/selectors/export';

/** Says how much would be exported, starts it and shows its progress. Leaving the screen cancels it. */
export function ExportAction({ format, scope }: ExportRequest) {
  const { t } = useTranslation();
  const { percent } = useFormats();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const count = useAppSelector((state) => selectEntriesToExport(state, scope)?.length ?? null);
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const start = async () => {
    if (running.current) return;
    running.current = new AbortController();
    setOutcome(null);
    setProgress(0);
    const ended = await dispatch(exportFile({ format, scope }, running.current.signal, setProgress));
    running.current = null;
    setProgress(null);
    setOutcome(ended);
    // A phone's share sheet speaks for itself, and may have been dismissed.
    if (ended === 'shared' && Platform.OS === 'web') toast(t('export.done'));
  };

  return (
    <>
      {outcome && outcome !== 'shared' && outcome !== 'cancelled' && (
        <Banner tone="expense" icon="alert-circle" message={t(`export.problems.${outcome}`)} />
      )}
      {progress ? (
        <>
          <Inline spread>
            <Label variant="detail" tone="secondary">
              {t('export.progress', { percent: percent(progress) })}
            </Label>
            <LinkButton label={t('common.cancel')} onPress={() => running.current?.abort()} />
          </Inline>
          <Meter label={t('places.Export')} fraction={progress} />
        </>
      ) : (
        <Label role="status" variant="detail" tone="secondary" centered>
          {count === null
            ? t('common.loading')
            : count === 0
              ? t('export.nothing')
              : t('export.count', { count })}
        </Label>
      )}
      <ActionButton
        icon={Platform.OS === 'web' ? 'download-outline' : 'share-outline'}
        label={t('export.action')}
        busy={progress !== null}
        // JSON holds more than entries.
        disabled={count === null || (count === 0 && format !== 'json')}
        onPress={() => void start()}
      />
    </>
  );
}
