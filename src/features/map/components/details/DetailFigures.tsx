import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../shared/components/Card';
import { Icon, type IconName } from '../../../../shared/components/Icon';
import { NumberText } from '../../../../shared/components/NumberText';
import { Text } from '../../../../shared/components/Text';
import { colors, spacing } from '../../../../shared/constants/theme';

/** Three columns leave little room for larger text on a small phone. */
const MAX_FONT_SCALE = 1.15;

export interface Figure {
  icon: IconName;
  value: string;
  label: string;
}

export function DetailFigures({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {figures.map(({ icon, value, label }) => (
        <View key={label} accessible style={styles.figure}>
          <Icon name={icon} size={22} color={colors.accent} />
          <NumberText value={value} size={22} maxFontSizeMultiplier={MAX_FONT_SCALE} />
          <Text
            variant="caption"
            color={colors.textMuted}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.xs, padding: 10 },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2 },
  label: { textAlign: 'center' },
});
