import type { Day } from '@cardfold/core/calendar';
import { useImperativeHandle, useRef, useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useFormats } from '@/hooks/use-formats';
import { ChoicePanel, type Choice } from './choice-panel';
import { DayPicker } from './day-picker';
import type { IconName } from './glyph';
import { ChoiceBox, TextBox, type FieldProps, type TextBoxProps } from './text-box';

interface Bound<Values extends FieldValues, Output, Name> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

/** Translates the code in a schema's message: a name under `problems`, or a whole key. */
export function useProblemText() {
  const { t } = useTranslation();
  return (code: string | undefined): string | undefined =>
    code && t([`problems.${code}`, code], { defaultValue: t('problems.invalid') });
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ref,
  ...rest
}: Bound<Values, Output, FieldPathByValue<Values, string>> & TextBoxProps) {
  const {
    field: { ref: focusOnError, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  useImperativeHandle(focusOnError, () => ({ focus: () => input.current?.focus() }), []);
  const error = useProblemText()(fieldState.error?.message);
  return (
    <TextBox error={error} {...rest} ref={input} value={value} onChangeText={onChange} onBlur={onBlur} />
  );
}

interface FormChoiceProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  icon?: IconName;
  searchable?: boolean;
  disabled?: boolean;
}

export function FormChoice<Values extends FieldValues, Output, Name extends Path<Values>>({
  control,
  name,
  choices,
  searchable,
  ...box
}: Bound<Values, Output, Name> & FormChoiceProps<PathValue<Values, Name>>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const error = useProblemText()(fieldState.error?.message);
  const chosen = choices.find(({ value }) => value === field.value);
  return (
    <>
      <ChoiceBox
        {...box}
        error={error}
        value={chosen?.label ?? t('common.choose')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoicePanel
          title={box.label}
          choices={choices}
          value={field.value}
          searchable={searchable}
          onChoose={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function FormDay<Values extends FieldValues, Output>({
  control,
  name,
  ...box
}: Bound<Values, Output, FieldPathByValue<Values, Day | null>> & FieldProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const error = useProblemText()(fieldState.error?.message);
  const day: Day | null = field.value;
  return (
    <>
      <ChoiceBox
        {...box}
        icon="calendar-outline"
        error={error}
        value={day ? formats.day(day, 'dayMonthYear') : t('common.choose')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DayPicker title={box.label} value={day} onChoose={field.onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
