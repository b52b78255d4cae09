import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton, Banner, Inline, Label, Surface, useConfirm } from '@/components/ui';
import { useEntrySummary } from '@/components/transactions/use-entry-summary';
import { useAttempt } from '@/hooks/use-save';
import { useAppDispatch } from '@/hooks/use-store';
import { discardRefused, retryRefused } from '@/src/store/actions/edits';
import type { Group } from '@/src/sync/outbox';

/** One edit that the server would not take: what it was, why, and what can be done. */
export function RefusedEdit({ group: { id, changes, refusal } }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const summaryOf = useEntrySummary();
  const [first] = changes;
  if (!first || !refusal) return null;

  // The user's own words are shown in full, so that they can be copied before the edit is discarded.
  const lines = changes.flatMap(({ kind, row }) => {
    if (kind === 'transaction') return summaryOf(row);
    return 'text' in row ? row.text : 'title' in row ? row.title : ('name' in row && row.name) || [];
  });
  const discard = async () => {
    const question = {
      title: t('common.discardTitle'),
      message: t('unsaved.discardMessage'),
      action: t('common.discard'),
    };
    if (await confirm(question)) await attempt(dispatch(discardRefused(id)));
  };

  return (
    <Surface>
      <Label variant="strong">
        {t(first.row.deleted ? 'unsaved.deletion' : `unsaved.kinds.${first.kind}`)}
      </Label>
      {lines.length > 0 && <Label selectable>{lines.join('\n')}</Label>}
      <Banner tone="warning" icon="alert-circle" message={t(`failures.${refusal}`)} />
      <Inline wrap>
        {first.kind === 'transaction' && !first.row.deleted && (
          <ActionButton
            compact
            label={t('unsaved.fix')}
            onPress={() => navigation.navigate('Entry', { refusedId: id })}
          />
        )}
        <ActionButton
          compact
          quiet
          label={t('common.retry')}
          onPress={() => void attempt(dispatch(retryRefused(id)))}
        />
        <ActionButton
          compact
          quiet
          tone="expense"
          label={t('common.discard')}
          onPress={() => void discard()}
        />
      </Inline>
    </Surface>
  );
}
