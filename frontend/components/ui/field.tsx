import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radii, sizes, spacing, textScales, typography } from '@/styles/tokens';
import { IconButton } from './button';
import { ErrorText } from './error-text';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const FOCUS_DELAY_MS = 200;

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input in our type, with no box around it. */
export function BareInput({ style, ...rest }: InputProps): ReactNode {
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.teal}
      maxFontSizeMultiplier={textScales.most}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

function Labelled(props: LabelledProps & { counter?: string; children: ReactNode }): ReactNode {
  const { label, hint, error, counter, children } = props;
  return (
    <Column gap="xs">
      <Row spread>
        <Text preset="bodyStrong" aria-hidden>
          {label}
        </Text>
        {counter !== undefined && (
          <Text preset="caption" color="muted">
            {counter}
          </Text>
        )}
      </Row>
      {children}
      <ErrorText message={error} />
      {hint !== undefined && !error && (
        <Text preset="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export interface FieldProps extends InputProps, LabelledProps {
  icon?: IconName;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing, and the form refuses it. */
  limit?: number;
  /** Drawn at the end of the box, such as a button. */
  trailing?: ReactNode;
}

export function Field(props: FieldProps): ReactNode {
  const { label, hint, error, icon, limit, trailing, onFocus, onBlur, style, ...rest } = props;
  const { ref, autoFocus, ...input } = rest;
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const used = input.value?.length ?? 0;

  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  // Android shows no keyboard for a field that takes the focus before its sheet has opened.
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <Labelled
      label={label}
      hint={hint}
      error={error}
      counter={limit === undefined ? undefined : t('common.counter', { used, limit })}
    >
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="muted" />}
        <BareInput
          ref={inputRef}
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.boxed, input.multiline && styles.multiline, style]}
          {...input}
        />
        {trailing}
      </View>
    </Labelled>
  );
}

interface PickerFieldProps extends LabelledProps {
  /** What is chosen, in words. */
  value?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function PickerField({ value, icon, onPress, ...labelled }: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const shown = value || t('common.choose');
  return (
    <Labelled {...labelled}>
      <Touchable
        aria-label={`${labelled.label}: ${shown}`}
        onPress={onPress}
        style={[styles.box, styles.picker, Boolean(labelled.error) && styles.invalid]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Text color={value ? 'ink' : 'muted'} style={styles.pickerText}>
          {shown}
        </Text>
        <Icon name="chevron-down" size="sm" color="muted" />
      </Touchable>
    </Labelled>
  );
}

interface SearchFieldProps extends InputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, styles.search]}>
      <Icon name="search" color="muted" />
      <BareInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        style={styles.boxed}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    minHeight: sizes.target,
    paddingHorizontal: 0,
    color: colors.ink,
    // The box shows the focus instead.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    borderWidth: sizes.hairline,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.white,
  },
  boxed: { flex: 1, minWidth: 0, paddingRight: spacing.md },
  multiline: { minHeight: sizes.control * 2, paddingVertical: spacing.md, verticalAlign: 'top' },
  focused: { borderColor: colors.teal, boxShadow: `0 0 0 1px ${colors.teal}` },
  invalid: { borderColor: colors.red, boxShadow: `0 0 0 1px ${colors.red}` },
  picker: { paddingRight: spacing.md, paddingVertical: spacing.sm },
  pickerText: { flex: 1 },
  search: { minHeight: sizes.target, borderRadius: radii.pill },
});
