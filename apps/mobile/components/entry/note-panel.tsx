import { ENTRY_NOTE_LENGTH } from '@cardfold/core/rows';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ActionButton, Panel, TextBox } from '@/components/ui';

export function NotePanel({
  value,
  onChange,
  onClose,
}: {
  value: string;
  onChange: (note: string) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const box = useRef<TextInput>(null);
  const count = `${[...value].length}/${ENTRY_NOTE_LENGTH}`;
  return (
    <Panel title={t('entry.note')} focusRef={box} onClose={onClose}>
      <TextBox
        ref={box}
        label={t('entry.notePrompt')}
        hint={count}
        error={[...value].length > ENTRY_NOTE_LENGTH ? `${count} · ${t('problems.tooLong')}` : undefined}
        value={value}
        onChangeText={onChange}
        enterKeyHint="done"
        onSubmitEditing={onClose}
      />
      <ActionButton label={t('common.done')} onPress={onClose} />
    </Panel>
  );
}
