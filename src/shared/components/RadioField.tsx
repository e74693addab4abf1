import { type ReactElement, type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { FormScrollerContext } from './FormScreen';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
}

export interface RadioFieldProps<Value> {
  /** The form calls `focus` when it is submitted with an error in this field. */
  ref: Ref<{ focus: () => void }>;
  label: string;
  options: RadioOption<Value>[];
  isSelected: (value: Value) => boolean;
  onChange: (value: Value) => void;
  error?: string;
}

/** A choice among rows, for options that need more words than a segmented control holds. */
export function RadioField<Value>({
  ref,
  label,
  options,
  isSelected,
  onChange,
  error,
}: RadioFieldProps<Value>): ReactElement {
  const { revealField } = useRequiredContext(FormScrollerContext, 'FormScrollerContext');
  const containerRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus: () => {
      Keyboard.dismiss();
      revealField(containerRef.current);
    },
  }));

  useEffect(() => {
    if (error !== undefined) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      {error !== undefined && (
        <Text role="alert" variant="caption" color={colors.error}>
          {error}
        </Text>
      )}
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map(({ value, title, subtitle }) => {
            const isChecked = isSelected(value);
            const icon = (
              <Icon
                name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
                color={isChecked ? colors.accent : colors.textMuted}
              />
            );
            return (
              <Touchable
                key={title}
                role="radio"
                aria-checked={isChecked}
                onPress={() => onChange(value)}
              >
                <ListRow title={title} subtitle={subtitle} accessory={icon} />
              </Touchable>
            );
          })}
        </RowGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
