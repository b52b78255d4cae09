import { noteFormSchema } from '@cardfold/core/notes';
import { erase, NOTE_LENGTH, put, UNSAVED, type Note } from '@cardfold/core/rows';
import type { StaticScreenProps } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EntryLink } from '@/components/notes/entry-link';
import { ActionButton, FormText, GonePage, IconButton, Page } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useLingering } from '@/hooks/use-lingering';
import { useOnce } from '@/hooks/use-once';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectTables } from '@/src/store/selectors/books';

function NoteEditor({ note, linkTo = null }: { note: Note | undefined; linkTo?: string | null }) {
  const { t } = useTranslation();
  const { newId } = useApp();
  const save = useSave();
  const once = useOnce();
  const { control, setValue, submit, isDirty } = useSchemaForm(() => noteFormSchema, {
    text: note?.text ?? '',
    transactionId: note ? note.transactionId : linkTo,
  });
  const [text, transactionId] = useWatch({ control, name: ['text', 'transactionId'] });
  const leave = useLeaveGuard(isDirty);

  const finish = () =>
    submit(
      (details) =>
        save([put('note', { ...(note ?? { ...UNSAVED, id: newId(), ownerId: null }), ...details })]),
      leave,
    );
  const remove = (row: Note) => once(() => save([erase('note', row)], t('notes.deleted')), leave);

  return (
    <Page
      title={t(note ? 'notes.edit' : 'notes.newTitle')}
      actions={
        note && (
          <IconButton
            icon="trash-outline"
            tone="expense"
            label={t('notes.delete')}
            onPress={() => remove(note)}
          />
        )
      }
      footer={<ActionButton label={t('common.save')} onPress={finish} />}
    >
      <FormText
        control={control}
        name="text"
        multiline
        autoFocus={!note}
        label={t('notes.text')}
        hint={`${[...text].length}/${NOTE_LENGTH}`}
        style={styles.text}
      />
      <EntryLink
        transactionId={transactionId ?? null}
        onChange={(id) => setValue('transactionId', id, { shouldDirty: true })}
      />
    </Page>
  );
}

/** `transactionId` links a new note from the start. */
export function NotePage({ route }: StaticScreenProps<{ id?: string; transactionId?: string } | undefined>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const note = useLingering(useAppSelector((state) => selectTables(state).note[id ?? '']));
  return id && !note ? (
    <GonePage title={t('notes.edit')} />
  ) : (
    <NoteEditor key={id} note={note} linkTo={route.params?.transactionId} />
  );
}

const styles = StyleSheet.create({ text: { minHeight: 220 } });
