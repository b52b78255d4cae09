import type { SourceApp } from '@cardfold/core/drafts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  ChoicePanel,
  IconButton,
  Label,
  ListItem,
  ListSurface,
  Section,
  useToast,
} from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useAttempt } from '@/hooks/use-save';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { NotificationSource } from '@/src/services/notification-source';
import { listApp } from '@/src/store/actions/drafts';
import { selectDrafting } from '@/src/store/selectors/drafts';

/** The apps whose notifications are read. Each shows its package, since any app can call itself a bank. */
export function BankList({ source }: { source: NotificationSource }) {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const { apps } = useAppSelector(selectDrafting);
  const [looking, setLooking] = useState(false);
  const [installed, setInstalled] = useState<SourceApp[] | null>(null);

  const add = (app: SourceApp | undefined) => app && void attempt(dispatch(listApp(app, true)));
  const remove = async (app: SourceApp) => {
    if (await attempt(dispatch(listApp(app, false))))
      toast(t('drafting.removed', { app: app.name }), { label: t('common.undo'), onPress: () => add(app) });
  };
  const browse = async () => {
    setLooking(true);
    await attempt(source.installedApps().then(setInstalled));
    setLooking(false);
  };

  return (
    <Section title={t('drafting.apps')}>
      <Label variant="detail" tone="secondary">
        {t('drafting.appsHint')}
      </Label>
      {apps.length > 0 && (
        <ListSurface>
          {apps.map((app) => (
            <ListItem
              key={app.id}
              icon="business"
              title={app.name}
              detail={app.id}
              trailing={
                <IconButton
                  icon="remove-circle-outline"
                  tone="secondary"
                  label={t('drafting.remove', { app: app.name })}
                  onPress={() => void remove(app)}
                />
              }
            />
          ))}
        </ListSurface>
      )}
      <ActionButton
        compact
        quiet={apps.length > 0}
        busy={looking}
        icon="add"
        label={t('drafting.addApp')}
        onPress={() => void browse()}
      />
      {installed && (
        <ChoicePanel
          searchable
          title={t('drafting.addApp')}
          value={null}
          choices={installed
            .filter(({ id }) => !apps.some((app) => app.id === id))
            .sort((a, b) => a.name.localeCompare(b.name, locale))
            .map(({ id, name }) => ({ value: id, label: name, detail: id }))}
          onChoose={(id) => add(installed.find((app) => app.id === id))}
          onClose={() => setInstalled(null)}
        />
      )}
    </Section>
  );
}
