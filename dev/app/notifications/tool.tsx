import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton, Banner, Inline, ListSurface, Pill, SwitchItem, TextBox } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { listApp, switchDrafting } from '@/src/store/actions/drafts';
import { selectListenedApps } from '@/src/store/selectors/drafts';
import { DEMO_BANK, notificationSource } from './source';

const SAMPLES = {
  Purchase: 'Card spend 45.00 TRY at Market',
  Code: 'Your code is 482913',
  Instalments: '4821 ile biten kartınızla TEKNOSA işyerinde 6 taksitli 12.000,00 TL harcama yapılmıştır.',
  Refund: 'Refund of 19.99 EUR from Zalando',
};

/** Posts a notification as any app, and plays the system's part. */
export function NotificationTool() {
  const dispatch = useAppDispatch();
  const listed = useAppSelector(selectListenedApps);
  const status = useAppSelector(({ drafts }) => drafts.status);
  const [app, setApp] = useState((listed[0] ?? DEMO_BANK).name);
  const [title, setTitle] = useState('');
  const [text, setText] = useState(SAMPLES.Purchase);
  const [outcome, setOutcome] = useState<string | null>(null);

  const setUp = async () => {
    await notificationSource.setGranted(true);
    await dispatch(switchDrafting(true));
    await dispatch(listApp(DEMO_BANK, true));
  };
  const post = async () => {
    setOutcome(null);
    setOutcome(await notificationSource.post(app.trim(), { title, text }));
  };

  return (
    <>
      {listed.length === 0 && (
        <Banner
          tone="warning"
          message="Drafting is off, or has no bank app. Users set it up in Settings."
          action={{ label: 'Set it up for me', onPress: () => void setUp() }}
        />
      )}
      <TextBox label="From app" value={app} onChangeText={setApp} />
      <TextBox label="Title" value={title} onChangeText={setTitle} />
      <TextBox multiline label="Text" value={text} onChangeText={setText} style={{ minHeight: 80 }} />
      <Inline wrap>
        {Object.entries(SAMPLES).map(([name, sample]) => (
          <Pill key={name} label={name} active={sample === text} onPress={() => setText(sample)} />
        ))}
      </Inline>
      <ActionButton label="Post notification" disabled={app.trim() === ''} onPress={() => void post()} />
      <View role="status" testID="post-outcome">
        {outcome !== null && <Banner tone="secondary" message={outcome} />}
      </View>
      <ListSurface>
        <SwitchItem
          title="Access granted"
          value={!!status?.granted}
          onChange={(granted) => void notificationSource.setGranted(granted)}
        />
        <SwitchItem
          title="Listener connected"
          value={!!status?.connected}
          onChange={(bound) => void notificationSource.setBound(bound)}
        />
      </ListSurface>
    </>
  );
}
