import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../../hooks/useAppStore';
import { useRuntime } from '../../../hooks/useRuntime';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import type { Settings } from '../../../store/settingsStore';

interface SettingChoiceProps<Name extends keyof Settings> {
  name: Name;
  title: string;
  options: { value: Settings[Name]; label: string }[];
}

/** A row that gives one setting a value from `options`. */
export function SettingChoice<Name extends keyof Settings>({
  name,
  title,
  options,
}: SettingChoiceProps<Name>): ReactElement {
  const { changeSetting } = useRuntime().settings;
  const value = useSettings(settings => settings[name]);

  return (
    <View style={styles.row}>
      <Text variant="rowTitle">{title}</Text>
      <SegmentedControl
        label={title}
        options={options}
        value={value}
        onChange={newValue => changeSetting(name, newValue)}
        backgroundColor={colors.background}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
