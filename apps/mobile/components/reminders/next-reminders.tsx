import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkButton, ListSurface, Section } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectAgenda } from '@/src/store/selectors/reminders';
import { OccurrenceItem } from './occurrence-item';

const SHOWN = 3;

/** Home's part: nothing at all while nothing is due. */
export function NextReminders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const agenda = useAppSelector(selectAgenda);
  if (agenda.length === 0) return null;
  return (
    <Section
      title={t('places.Reminders')}
      action={<LinkButton label={t('common.seeAll')} onPress={() => navigation.navigate('Reminders')} />}
    >
      <ListSurface>
        {agenda.slice(0, SHOWN).map((occurrence) => (
          <OccurrenceItem key={occurrence.reminderId + occurrence.day} occurrence={occurrence} />
        ))}
      </ListSurface>
    </Section>
  );
}
