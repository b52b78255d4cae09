import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Banner, ListSurface, Panel, SwitchItem } from '@/components/ui';
import { useAttempt } from '@/hooks/use-save';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { NotificationSource } from '@/src/services/notification-source';
import { switchDrafting } from '@/src/store/actions/drafts';
import { selectDrafting } from '@/src/store/selectors/drafts';
import { DraftingPromise } from './drafting-promise';
import { useSystemCall } from './use-system-call';

/** Turning drafting on first explains it, then opens the system's permission screen. */
export function DraftingSwitch({ source }: { source: NotificationSource }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const call = useSystemCall();
  const { on } = useAppSelector(selectDrafting);
  const granted = useAppSelector(({ drafts }) => drafts.status?.granted);
  const [explaining, setExplaining] = useState(false);

  const agree = async () => {
    setExplaining(false);
    if ((await attempt(dispatch(switchDrafting(true)))) && !granted) call(source.openAccessSettings());
  };

  return (
    <>
      <ListSurface>
        <SwitchItem
          icon="notifications"
          title={t('drafting.switch')}
          detail={t('drafting.switchDetail')}
          value={on}
          onChange={(wanted) =>
            wanted ? setExplaining(true) : void attempt(dispatch(switchDrafting(false)))
          }
        />
      </ListSurface>
      {explaining && (
        <Panel title={t('drafting.consentTitle')} onClose={() => setExplaining(false)}>
          <DraftingPromise />
          {!granted && <Banner tone="secondary" message={t('drafting.systemAsksNext')} />}
          <ActionButton label={t('drafting.turnOn')} onPress={() => void agree()} />
        </Panel>
      )}
    </>
  );
}
