import type { EntryFilter } from '@cardfold/core/ledger';
import type { Report, ReportLine } from '@cardfold/core/reports';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShowEntries } from '@/components/transactions/filter-params';
import { Badge, Inline, Label, Money, Stack, Tappable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormats } from '@/hooks/use-formats';
import { useChange } from './use-change';

interface LineItemProps {
  report: Report;
  line: ReportLine;
  title: string;
  detail?: string;
  leading: ReactNode;
  /** Narrows the report's rows to this line's. */
  narrow: EntryFilter;
}

const SMALLEST_SHARE = 0.01;

/** A category, account or member with its amount, its share and its change. */
export function LineItem({ report, line, title, detail, leading, narrow }: LineItemProps) {
  const { percent } = useFormats();
  const showEntries = useShowEntries();
  const change = useChange(line, report);
  const content = (
    <>
      {leading}
      <Stack gap="xs" style={styles.body}>
        <Inline wrap style={styles.line}>
          <Label variant="strong" style={styles.title}>
            {title}
          </Label>
          <Money
            minor={line.amount}
            currency={report.currency}
            tone={line.hasEntries ? 'text' : 'secondary'}
          />
        </Inline>
        {detail ? (
          <Label variant="small" tone="secondary">
            {detail}
          </Label>
        ) : null}
        <Inline wrap gap="xs">
          {line.share !== null && (
            <Badge
              tone="accent"
              label={line.share < SMALLEST_SHARE ? `< ${percent(SMALLEST_SHARE)}` : percent(line.share)}
            />
          )}
          <Label variant="small" tone={change.tone} style={styles.end}>
            {change.label}
          </Label>
        </Inline>
      </Stack>
    </>
  );
  return line.hasEntries ? (
    <Tappable onPress={() => showEntries({ ...report.filter, ...narrow })} style={styles.item}>
      {content}
    </Tappable>
  ) : (
    <View accessible style={styles.item}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    outlineOffset: -2,
  },
  body: { flex: 1 },
  line: { rowGap: 0, justifyContent: 'flex-end' },
  title: { flexGrow: 1 },
  end: { marginLeft: 'auto' },
});
