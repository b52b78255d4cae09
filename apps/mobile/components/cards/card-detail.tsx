import type { Month } from '@cardfold/core/calendar';
import type { Card } from '@cardfold/core/cards';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountAccess } from '@/components/accounts/use-account-access';
import { CardReminderSwitch } from '@/components/reminders/card-reminder-switch';
import { Columns, ListItem, ListSurface, Section } from '@/components/ui';
import { useIsWide } from '@/hooks/use-look';
import { AmountDue } from './amount-due';
import { CardFace } from './card-face';
import { ComingStatements } from './coming-statements';
import { LimitSummary } from './limit-summary';
import { RunningPlans } from './running-plans';
import { StatementView } from './statement-view';
import { usePosition } from './use-card';

function MatchTheBank({ card }: { card: Card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mayAdd, isOwner } = useAccountAccess(card);
  if (!mayAdd) return null;
  return (
    <Section title={t('matching.title')}>
      <ListSurface>
        <ListItem
          icon="construct"
          title={t('matching.trueBalance')}
          detail={t('matching.trueBalanceHint')}
          onPress={() => navigation.navigate('TrueBalance', { id: card.id })}
        />
        {isOwner && (
          <ListItem
            icon="calendar"
            title={t('matching.changeTerms')}
            onPress={() => navigation.navigate('AccountForm', { id: card.id })}
          />
        )}
      </ListSurface>
    </Section>
  );
}

export function CardDetail({ card }: { card: Card }) {
  const wide = useIsWide();
  const position = usePosition(card);
  // Until the user steps, the statement follows the open period across midnight.
  const [stepped, setStepped] = useState<Month | null>(null);
  const month = stepped ?? position.current.month;
  const upkeep = (
    <>
      <RunningPlans card={card} />
      <MatchTheBank card={card} />
    </>
  );

  return (
    <Columns
      first={
        <>
          <CardFace card={card} current={position.current} />
          <LimitSummary card={card} position={position} />
          <AmountDue card={card} position={position} />
          {!card.archived && (
            <ListSurface>
              <CardReminderSwitch card={card} />
            </ListSurface>
          )}
          {wide && upkeep}
        </>
      }
      second={
        <>
          <ComingStatements card={card} month={month} onChoose={setStepped} />
          <StatementView card={card} month={month} onStep={setStepped} />
          {!wide && upkeep}
        </>
      }
    />
  );
}
