import type { Bill, StatementStatus } from '@cardfold/core/cards';
import { useTranslation } from 'react-i18next';
import { Badge, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

const LOOKS: Record<StatementStatus, { icon: IconName; tone: Tone }> = {
  upcoming: { icon: 'calendar', tone: 'secondary' },
  open: { icon: 'radio-button-on', tone: 'accent' },
  due: { icon: 'time', tone: 'warning' },
  partPaid: { icon: 'contrast', tone: 'warning' },
  overdue: { icon: 'alert-circle', tone: 'expense' },
  paid: { icon: 'checkmark-circle', tone: 'income' },
};

export function StatusBadge({ bill: { status } }: { bill: Bill }) {
  const { t } = useTranslation();
  return <Badge {...LOOKS[status]} label={t(`cards.status.${status}`)} />;
}
