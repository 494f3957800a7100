import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'src/components/Text';
import type {LibraryItem} from 'src/domain/library/types';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

const MAX_BADGE_COUNT = 2;

/** One line with the "Received" badge, the first tags and the number of further tags. */
export function ItemBadges({
  item,
}: {
  readonly item: LibraryItem;
}): ReactElement | null {
  const t = useTranslation();
  if (!item.received && item.tags.length === 0) {
    return null;
  }
  const visibleTags = item.tags.slice(
    0,
    MAX_BADGE_COUNT - Number(item.received),
  );
  const hiddenTagCount = item.tags.length - visibleTags.length;
  return (
    <View style={styles.badges}>
      {item.received && (
        <View style={styles.badge}>
          <Text variant="micro" color="teal">
            {t('home.card.received')}
          </Text>
        </View>
      )}
      {visibleTags.map(tag => (
        <View key={tag} style={[styles.badge, styles.tagBadge]}>
          <Text variant="micro" numberOfLines={1}>
            {tag}
          </Text>
        </View>
      ))}
      {hiddenTagCount > 0 && (
        <Text
          variant="micro"
          color="textSecondary">{`+${hiddenTagCount}`}</Text>
      )}
    </View>
  );
}
