import { useTranslation } from 'react-i18next';
import { Banner, useConfirm } from '@/components/ui';
import { useAttempt } from '@/hooks/use-save';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { discardLeftovers } from '@/src/store/actions/session';

/** Why the user is at Sign-in, and what is still waiting for them on this device. */
export function SessionNotices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { endedBy, leftovers } = useAppSelector(({ session }) => session);

  const discard = async () => {
    const question = {
      title: t('common.discardTitle'),
      message: t('signIn.discardMessage'),
      action: t('common.discard'),
    };
    if (await confirm(question)) await attempt(dispatch(discardLeftovers()));
  };

  return (
    <>
      {endedBy && endedBy !== 'signedOut' && <Banner message={t(`signIn.ended.${endedBy}`)} />}
      {leftovers > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload"
          message={t('signIn.leftovers', { count: leftovers })}
          action={{ label: t('common.discard'), onPress: () => void discard() }}
        />
      )}
    </>
  );
}
