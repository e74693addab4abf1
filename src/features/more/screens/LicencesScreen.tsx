import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { Divider } from '../../../shared/components/RowGroup';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import licences from '../licences.json';

function LicenceRow({ name, licence, text }: (typeof licences)[number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  if (text === null) {
    return <ListRow title={name} subtitle={licence} />;
  }
  const chevron = (
    <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textMuted} />
  );
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow title={name} subtitle={licence} accessory={chevron} />
      </Touchable>
      {isExpanded && (
        <Text variant="caption" color={colors.textSecondary} style={styles.text}>
          {text}
        </Text>
      )}
    </>
  );
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.licences.title')}>
      <FlatList
        data={licences}
        keyExtractor={entry => entry.name}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <LicenceRow {...item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  text: { paddingBottom: spacing.lg },
});
