import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';
import { useGoBack } from './use-go-back';
import { useUnloadWarning } from './use-unload-warning';

/** Asks before a form with unsaved input closes. The function that it gives leaves without asking. */
export function useLeaveGuard(hasInput: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const finished = useRef(false);

  useUnloadWarning(hasInput);
  usePreventRemove(hasInput, ({ data }) => {
    if (finished.current) return navigation.dispatch(data.action);
    void confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
    }).then((discard) => discard && navigation.dispatch(data.action));
  });

  return (go: () => void = goBack): void => {
    finished.current = true;
    go();
  };
}
