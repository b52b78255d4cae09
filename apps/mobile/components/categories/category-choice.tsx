import type { Id } from '@cardfold/core/rows';
import { Tile, type Choice } from '@/components/ui';
import type { ShownCategory } from '@/hooks/use-categories';

export const categoryChoice = ({ id, label, icon, color }: ShownCategory): Choice<Id> => ({
  value: id,
  label,
  leading: <Tile icon={icon} color={color} size={36} />,
});
