import type { Report } from '@cardfold/core/reports';
import { useTranslation } from 'react-i18next';
import { ListSurface, Section, Tile } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectMemberNames } from '@/src/store/selectors/books';
import { LineItem } from './line-item';

/** By who made each entry, whoever owns the account. */
export function MemberBreakdown({ report }: { report: Report }) {
  const { t } = useTranslation();
  const names = useAppSelector(selectMemberNames);
  return (
    <Section title={t('reports.byMember')}>
      <ListSurface>
        {report.members.map((line) => (
          <LineItem
            key={line.id}
            report={report}
            line={line}
            title={names[line.id] ?? t('reports.formerMember')}
            leading={<Tile icon="person" size={40} />}
            narrow={{ memberId: line.id }}
          />
        ))}
      </ListSurface>
    </Section>
  );
}
