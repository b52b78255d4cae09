import { useTranslation } from 'react-i18next';
import { Banner, ListSurface, Page, SwitchItem } from '@/components/ui';
import { AddingSteps } from '@/components/widget/adding-steps';
import { WidgetPreview } from '@/components/widget/widget-preview';
import { useAttempt } from '@/hooks/use-save';
import { useApp, useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { showAmounts } from '@/src/store/actions/widget';
import { selectLockOn } from '@/src/store/selectors/lock';
import { selectToday } from '@/src/store/selectors/user';
import { selectShowAmounts } from '@/src/store/selectors/widget';

export function WidgetSettingsPage() {
  const { t } = useTranslation();
  const { widget } = useApp().services;
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const today = useAppSelector(selectToday);
  const shown = useAppSelector(selectShowAmounts);
  const lockOn = useAppSelector(selectLockOn);
  return (
    <Page title={t('places.WidgetSettings')}>
      {!widget && <Banner icon="phone-portrait" message={t('widget.page.needsPhone')} />}
      <WidgetPreview key={today} />
      {widget && (
        <>
          <ListSurface>
            <SwitchItem
              icon={shown ? 'eye' : 'eye-off'}
              title={t('widget.page.showAmounts')}
              detail={t(lockOn ? 'widget.page.pastTheLock' : 'widget.page.lockHides')}
              value={shown}
              onChange={(show) => void attempt(dispatch(showAmounts(show)))}
            />
          </ListSurface>
          <AddingSteps pin={widget.pin} />
        </>
      )}
    </Page>
  );
}
