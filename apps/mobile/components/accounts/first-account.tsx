import type { CurrencyCode } from '@cardfold/core/money';
import type { Change } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui';
import { useEnterSaves } from '@/hooks/use-enter-saves';
import { useUnloadWarning } from '@/hooks/use-unload-warning';
import { AccountFields } from './account-fields';
import { useAccountForm } from './use-account-form';

/** Setup's offer of a first account. */
export function FirstAccount({
  currency,
  onSave,
}: {
  currency: CurrencyCode;
  onSave: (changes: Change[]) => Promise<boolean>;
}) {
  const { t } = useTranslation();
  const { form, submit } = useAccountForm(undefined, currency);
  const finish = () => submit(onSave);
  useEnterSaves(finish);
  useUnloadWarning(form.isDirty);
  return (
    <>
      <AccountFields form={form} />
      <ActionButton label={t('common.save')} onPress={finish} />
    </>
  );
}
