import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';

const MAX_UNCOLLAPSED_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 3;

/** A long text starts collapsed, so that the report's status and actions stay in view. */
export function ReportText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (text.length <= MAX_UNCOLLAPSED_LENGTH) {
    return <Text color={colors.textSecondary}>{text}</Text>;
  }
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text
        color={colors.textSecondary}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      >
        {text}
      </Text>
      <Text variant="captionStrong" color={colors.accent} style={styles.toggle}>
        {t(isExpanded ? 'reports.list.showLess' : 'reports.list.showMore')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { marginTop: spacing.xs },
});
