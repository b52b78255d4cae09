import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, TextInput, View, type TextInputProps } from 'react-native';
import { font } from '@/constants/fonts';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/use-look';
import { IconButton } from './buttons';
import { Glyph, type IconName } from './glyph';
import { Label } from './label';
import { Tappable } from './tappable';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  // Only a browser reads an alert aloud by itself.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [label, error]);
  return (
    <View style={useStyles().frame}>
      <Label variant="control">{label}</Label>
      {children}
      {error || hint ? (
        <Label variant="detail" tone={error ? 'expense' : 'secondary'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Label>
      ) : null}
    </View>
  );
}

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** After the text: a currency code or a button. */
  suffix?: ReactNode;
}

function Input({
  icon,
  suffix,
  invalid,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps & { invalid?: boolean }) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && <Glyph icon={icon} />}
      <TextInput
        {...rest}
        aria-invalid={invalid}
        placeholderTextColor={palette.secondary}
        style={[styles.input, rest.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {typeof suffix === 'string' ? (
        <Label variant="control" tone="secondary">
          {suffix}
        </Label>
      ) : (
        suffix
      )}
    </View>
  );
}

export type TextBoxProps = FieldProps & InputProps;

export function TextBox({ label, hint, error, ...rest }: TextBoxProps) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input {...rest} aria-label={label} invalid={Boolean(error)} />
    </FieldFrame>
  );
}

export function SearchBox({
  label,
  ...rest
}: InputProps & { label: string; value: string; onChangeText: (text: string) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Input
      {...rest}
      role="searchbox"
      icon="search"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.search}
      suffix={
        rest.value !== '' && (
          <IconButton
            icon="close-circle"
            tone="secondary"
            label={t('common.clear')}
            onPress={() => rest.onChangeText('')}
            style={styles.clear}
          />
        )
      }
    />
  );
}

interface ChoiceBoxProps extends FieldProps {
  value: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text box, and opens a choice. */
export function ChoiceBox({ value, icon, disabled, onPress, ...field }: ChoiceBoxProps) {
  const styles = useStyles();
  return (
    <FieldFrame {...field}>
      <Tappable
        aria-label={`${field.label}: ${value}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, !!field.error && styles.invalid]}
      >
        {icon && <Glyph icon={icon} tone="accent" />}
        <Label style={styles.value}>{value}</Label>
        <Glyph icon="chevron-down" size={18} />
      </Tappable>
    </FieldFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent, boxShadow: `inset 0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: palette.expense, boxShadow: `inset 0 0 0 1px ${palette.expense}` },
  // The box around it shows the focus.
  input: {
    ...font(400),
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2,
    fontSize: 16,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 140, paddingVertical: SPACE.lg, verticalAlign: 'top' },
  search: { minHeight: SIZE.target + 2 },
  clear: { marginRight: -SPACE.md },
  value: { flex: 1, paddingVertical: 15.5 },
}));
