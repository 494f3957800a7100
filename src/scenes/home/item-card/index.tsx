import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {Icon} from 'src/components/Icon';
import {IconButton} from 'src/components/IconButton';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {isNote, type FlowOrNote} from 'src/domain/library/items';
import {useLocalization} from 'src/i18n';
import {formatFlowSummary} from 'src/i18n/flowLabels';
import {formatRelativeTime} from 'src/i18n/formatters';
import type {Translate} from 'src/i18n/types';
import {FlowThumbnail} from './FlowThumbnail';
import {ItemBadges} from './ItemBadges';
import {NoteThumbnail} from './NoteThumbnail';
import {styles} from './styles';

const NO_BREAK_SPACE = '\u00A0';

interface Props {
  readonly item: FlowOrNote;
  readonly now: number;
  readonly thumbnailSize: number;
  readonly onOpen: (item: FlowOrNote) => void;
  readonly onOpenMenu: (item: FlowOrNote) => void;
}

function formatSummary(t: Translate, item: FlowOrNote): string {
  return isNote(item)
    ? t('home.card.flowCount', {
        count: item.entries.filter(entry => entry.flowId !== null).length,
      })
    : formatFlowSummary(t, item);
}

export const ItemCard = memo(function ItemCardView({
  item,
  now,
  thumbnailSize,
  onOpen,
  onOpenMenu,
}: Props): ReactElement {
  const localization = useLocalization();
  const t = localization.translate;
  const updatedTime = formatRelativeTime(
    localization,
    item.updatedAt,
    now,
  ).replace(/ /g, NO_BREAK_SPACE);
  // The menu button is a sibling of the main button, because screen readers cannot reach a nested one.
  return (
    <Card testID="item-card" style={styles.card}>
      <Touchable
        onPress={() => onOpen(item)}
        onLongPress={() => onOpenMenu(item)}
        style={styles.body}>
        {isNote(item) ? (
          <NoteThumbnail note={item} size={thumbnailSize} />
        ) : (
          <FlowThumbnail flow={item} size={thumbnailSize} />
        )}
        <View style={styles.texts}>
          <Text testID="item-title" variant="subheading" numberOfLines={2}>
            {item.title}
          </Text>
          {isNote(item) && item.description.trim() !== '' && (
            <Text variant="caption" numberOfLines={1}>
              {item.description.trim()}
            </Text>
          )}
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {`${formatSummary(t, item)} · ${updatedTime}`}
          </Text>
          <ItemBadges item={item} />
        </View>
      </Touchable>
      {item.pinned && (
        <View
          accessible
          role="img"
          aria-label={t('home.card.pinned')}
          style={styles.pin}>
          <Icon name="pin" size={18} color="gold" />
        </View>
      )}
      <IconButton
        icon="dots-vertical"
        label={t('home.card.menu', {title: item.title})}
        onPress={() => onOpenMenu(item)}
      />
    </Card>
  );
});
