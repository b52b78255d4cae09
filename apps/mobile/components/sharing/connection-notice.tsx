import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';

/** For the few pages whose changes can't wait on the device. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  const cutOff = useAppSelector(({ sync }) => sync.trouble === 'offline' || sync.trouble === 'server');
  return cutOff && <Banner tone="secondary" icon="cloud-offline" message={t('sharing.offline')} />;
}
