import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph, Panel, Segments, Tappable } from '@/components/ui';
import { usePalette } from '@/hooks/use-look';
import { NotificationTool } from './notifications/tool';
import { ReminderTool } from './reminders/tool';
import { WidgetTool } from './widget/tool';

const TOOLS = { Notifications: NotificationTool, Widget: WidgetTool, Scheduled: ReminderTool };
const NAMES = Object.keys(TOOLS) as (keyof typeof TOOLS)[];

/** A tab at the window's edge that opens the stand-ins' controls. */
export function DevTools() {
  const { warning } = usePalette();
  const [open, setOpen] = useState(false);
  const [name, setName] = useState<keyof typeof TOOLS>('Notifications');
  const Tool = TOOLS[name];
  return (
    <>
      <Tappable
        aria-label="Dev tools"
        onPress={() => setOpen(true)}
        style={[styles.handle, { backgroundColor: warning }]}
      >
        <Glyph icon="construct" size={12} tone="onFill" />
      </Tappable>
      {open && (
        <Panel title="Dev tools" onClose={() => setOpen(false)}>
          <Segments
            label="Tool"
            options={NAMES.map((value) => ({ value, label: value }))}
            value={name}
            onChange={setName}
          />
          <Tool />
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 18,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
});
