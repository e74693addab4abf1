import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, radii, spacing, typography } from '../constants/theme';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { FormScrollerContext } from './FormScreen';
import { SectionLabel } from './SectionLabel';
import { MAX_FONT_SCALE, Text } from './Text';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Replaces the visible label with a short one inside the box, such as a unit. */
  prefix?: string;
  /** Drawn at the end of the box. */
  accessory?: ReactNode;
  /** Drawn below the box, opposite the error. */
  counter?: string;
}

/** A text field of the enclosing `FormProvider`, inside a `FormScreen`. */
export function TextField<Values extends FieldValues>({
  name,
  label,
  prefix,
  accessory,
  counter,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController<Values, typeof name>({ name });
  const { setFocusedField } = useRequiredContext(FormScrollerContext, 'FormScrollerContext');
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;

  // Neither VoiceOver nor TalkBack reads out a new text because of its `alert` role.
  useEffect(() => {
    if (error !== undefined) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  function handleFocus(): void {
    setIsFocused(true);
    setFocusedField(containerRef.current);
  }

  function handleBlur(): void {
    setIsFocused(false);
    setFocusedField(null);
    field.onBlur();
  }

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      {prefix === undefined && <SectionLabel>{label}</SectionLabel>}
      <View style={[styles.box, isFocused && styles.focused, fieldState.invalid && styles.invalid]}>
        {prefix !== undefined && (
          <Text aria-hidden color={colors.textMuted} style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          style={[
            styles.input,
            prefix !== undefined && styles.prefixedInput,
            inputProps.multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
        {accessory}
      </View>
      {(error ?? counter) !== undefined && (
        <View style={styles.footer}>
          {error !== undefined && (
            <Text role="alert" variant="caption" color={colors.error} style={styles.error}>
              {error}
            </Text>
          )}
          {counter !== undefined && (
            <Text variant="caption" color={colors.textMuted}>
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  prefix: { paddingLeft: spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.text,
    ...typography.input,
  },
  prefixedInput: { paddingLeft: spacing.sm },
  // The limit keeps the whole field visible above the keyboard of a small phone.
  multilineInput: { minHeight: 96, maxHeight: 120, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.md },
  error: { flex: 1 },
});
