import type { Account, AccountType } from '@cardfold/core/rows';
import { Tile, type IconName } from '@/components/ui';
import { swatchOf } from '@/constants/theme';

export const ACCOUNT_ICONS: Record<AccountType, IconName> = {
  credit: 'card',
  debit: 'card-outline',
  cash: 'cash',
  bank: 'business',
  savings: 'leaf',
};

export function AccountTile({ account, size }: { account: Account; size?: number }) {
  return <Tile solid icon={ACCOUNT_ICONS[account.type]} color={swatchOf(account)} size={size} />;
}
