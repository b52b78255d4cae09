import type { Id } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { AccountTile } from '@/components/accounts/account-look';
import { Glyph, LinkButton, ListItem, ListSurface, Section } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccounts } from '@/src/store/selectors/books';
import { selectAccountNames } from '@/src/store/selectors/reports';

export function AccountTicks({ chosen, onChange }: { chosen: Id[]; onChange: (chosen: Id[]) => void }) {
  const { t } = useTranslation();
  const accounts = useAppSelector(selectAccounts);
  const names = useAppSelector(selectAccountNames);
  if (accounts.length === 0) return null;
  const all = accounts.every(({ id }) => chosen.includes(id));
  return (
    <Section
      title={t('places.Accounts')}
      action={
        <LinkButton
          label={t(all ? 'export.chooseNone' : 'export.chooseAll')}
          onPress={() => onChange(all ? [] : accounts.map(({ id }) => id))}
        />
      }
    >
      <ListSurface>
        {accounts.map((account) => {
          const ticked = chosen.includes(account.id);
          return (
            <ListItem
              key={account.id}
              role="checkbox"
              aria-checked={ticked}
              title={names[account.id] ?? account.name}
              detail={account.currency}
              leading={<AccountTile account={account} size={40} />}
              trailing={
                <Glyph
                  icon={ticked ? 'checkbox' : 'square-outline'}
                  tone={ticked ? 'accent' : 'secondary'}
                  size={24}
                />
              }
              onPress={() =>
                onChange(ticked ? chosen.filter((id) => id !== account.id) : [...chosen, account.id])
              }
            />
          );
        })}
      </ListSurface>
    </Section>
  );
}
