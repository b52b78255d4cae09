import { slicesOf, type Report } from '@cardfold/core/reports';
import type { Id } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from '@/components/charts/donut-chart';
import { useShowEntries } from '@/components/transactions/filter-params';
import { ListSurface, Section, Tile } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useCategories } from '@/hooks/use-categories';
import { usePalette } from '@/hooks/use-look';
import { LineItem } from './line-item';

/** There are more categories than colours. Each keeps its own unless a larger one has it. */
function distinctColors(wanted: (string | undefined)[], colors: readonly string[]) {
  const spare = colors.filter((color) => !wanted.includes(color));
  return wanted.map((color, at) => (color && wanted.indexOf(color) === at ? color : spare.shift()));
}

export function CategoryBreakdown({ report }: { report: Report }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { byId } = useCategories();
  const showEntries = useShowEntries();
  const colors = distinctColors(
    report.categories.slice(0, palette.chart.length).map(({ id }) => byId.get(id)?.color),
    palette.chart,
  );
  const lookOf = ([id, ...others]: Id[], rank: number) => {
    const color = colors[rank] ?? palette.secondary;
    if (others.length > 0) return { name: t('reports.smaller'), icon: 'ellipsis-horizontal' as const, color };
    const category = byId.get(id ?? null);
    return { name: category?.label ?? t('categoryNames.none'), icon: category?.icon ?? 'pricetag', color };
  };
  const slices = slicesOf(report.categories, palette.chart.length + 1);

  return (
    <Section title={t('reports.byCategory')}>
      <ListSurface>
        {slices.length > 0 && (
          <View style={styles.donut}>
            <DonutChart
              label={t('reports.byCategory')}
              slices={slices.map(({ ids, amount }, rank) => ({ ids, value: amount, ...lookOf(ids, rank) }))}
              onOpen={({ ids }) => showEntries({ ...report.filter, categoryIds: ids })}
            />
          </View>
        )}
        {report.categories.map((line, rank) => {
          const { name, icon, color } = lookOf([line.id], rank);
          return (
            <LineItem
              key={line.id}
              report={report}
              line={line}
              title={name}
              leading={<Tile icon={icon} color={color} size={40} />}
              narrow={{ categoryIds: [line.id] }}
            />
          );
        })}
      </ListSurface>
    </Section>
  );
}

const styles = StyleSheet.create({ donut: { padding: SPACE.gutter } });
