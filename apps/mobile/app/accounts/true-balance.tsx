import {
  asAsked,
  balanceToday,
  isCard,
  positionOf,
  setTrueBalance,
  trueBalanceSchema,
} from '@cardfold/core/cards';
import type { Account } from '@cardfold/core/rows';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountTile } from '@/components/accounts/account-look';
import { useAccountAccess } from '@/components/accounts/use-account-access';
import { useSyncedAccount } from '@/components/accounts/use-synced-account';
import { FigureLine, Rule } from '@/components/cards/figure-line';
import {
  ActionButton,
  FormText,
  GonePage,
  Inline,
  Label,
  ListSurface,
  Page,
  Surface,
  SwitchItem,
} from '@/components/ui';
import { SIGNED_KEYBOARD } from '@/constants/keyboards';
import { useFormats } from '@/hooks/use-formats';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectLedger } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';

function BalanceForm({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { money, locale } = useFormats();
  const save = useSave();
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  const [id] = useState(useApp().newId);
  const { currency } = account;
  const recorded = balanceToday(account, ledger, today);
  const future = isCard(account) ? positionOf(account, ledger, today).split.future : 0;

  const schema = trueBalanceSchema(account, future, locale);
  const { control, setValue, setError, submit } = useSchemaForm(() => schema, {
    figure: '',
    withFuture: true,
  });
  const [figure, withFuture] = useWatch({ control, name: ['figure', 'withFuture'] });
  const wanted = schema.safeParse({ figure, withFuture }).data?.balance ?? recorded;
  const leave = useLeaveGuard(figure !== '');

  const finish = () =>
    submit(async ({ balance }) => {
      const edit = setTrueBalance(account, ledger, { id, balance }, today);
      if (!edit.ok)
        setError('figure', { message: edit.error === 'alreadyTrue' ? 'matching.alreadyTrue' : edit.error });
      return edit.ok && save(edit.value, t('matching.adjusted'));
    }, leave);

  return (
    <Page
      title={t('matching.trueBalance')}
      footer={<ActionButton label={t('common.save')} onPress={finish} />}
    >
      <Inline gap="md">
        <AccountTile account={account} />
        <Label variant="strong">{account.name}</Label>
      </Inline>
      <FormText
        autoFocus
        control={control}
        name="figure"
        label={t(account.type === 'credit' ? 'matching.trueOwed' : 'matching.trueHeld')}
        suffix={currency}
        keyboardType={SIGNED_KEYBOARD}
        onSubmitEditing={finish}
      />
      {future > 0 && (
        <ListSurface>
          <SwitchItem
            title={t('matching.withFuture')}
            detail={money(future, currency)}
            value={withFuture}
            onChange={(on) => setValue('withFuture', on)}
          />
        </ListSurface>
      )}
      <Surface testID="adjustment">
        <FigureLine
          label={t('matching.recorded')}
          minor={asAsked(recorded + (withFuture ? 0 : future), account)}
          currency={currency}
        />
        <Rule />
        <FigureLine
          strong
          signed
          label={t('matching.difference')}
          minor={asAsked(wanted - recorded, account)}
          currency={currency}
        />
      </Surface>
      <Label variant="detail" tone="secondary">
        {t('entry.adjustmentNote')}
      </Label>
    </Page>
  );
}

export function TrueBalancePage({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const account = useSyncedAccount(route.params.id);
  const { mayAdd } = useAccountAccess(account);
  return account && mayAdd ? (
    <BalanceForm key={account.id} account={account} />
  ) : (
    <GonePage title={t('matching.trueBalance')} />
  );
}
