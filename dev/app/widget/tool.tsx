import { plusDays } from '@cardfold/core/calendar';
import { LANGUAGES, type Language } from '@cardfold/core/text';
import { faceOn } from '@cardfold/core/widget';
import { useState, useSyncExternalStore } from 'react';
import { Label, Segments, Stack } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/src/store/selectors/user';
import { SAMPLE_SIZES, sampleFaces } from '@/test/support/widget-samples';
import { WIDGET_SIZES } from '@/widgets/layout';
import { DrawnWidget } from './drawn-widget';
import { lastWritten, onWritten } from './host';

const DAYS_CLOSED = ['0', '1', '2', '9', '31', '40'];

function Live() {
  const { snapshot, count } = useSyncExternalStore(onWritten, lastWritten);
  const today = useAppSelector(selectToday);
  const [closed, setClosed] = useState('0');
  const face = snapshot && faceOn(snapshot, plusDays(today, Number(closed)));
  return (
    <>
      <Label
        variant="detail"
        tone="secondary"
      >{`Snapshots written: ${count}. Days with the app closed:`}</Label>
      <Segments
        label="Days with the app closed"
        options={DAYS_CLOSED.map((value) => ({ value, label: value }))}
        value={closed}
        onChange={setClosed}
      />
      {face && <DrawnWidget name="live" face={face} sizes={WIDGET_SIZES} />}
    </>
  );
}

/** The widget as the app has written it, or every state of it in one language. */
export function WidgetTool() {
  const [shown, setShown] = useState<Language | 'live'>('live');
  return (
    <Stack>
      <Segments
        label="Widget to show"
        options={(['live', ...LANGUAGES] as const).map((value) => ({ value, label: value }))}
        value={shown}
        onChange={setShown}
      />
      {shown === 'live' ? (
        <Live />
      ) : (
        Object.entries(sampleFaces(shown)).map(([name, face]) => (
          <DrawnWidget key={name} name={name} face={face} sizes={SAMPLE_SIZES} />
        ))
      )}
    </Stack>
  );
}
