import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {formatEntryPosition} from 'src/features/notes/entryLabels';
import type {ResolvedEntry} from 'src/features/notes/resolveEntries';
import {useTranslation} from 'src/i18n';
import {useIsCompact} from 'src/scenes/presenter/useIsCompact';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {styles} from './styles';

const SEPARATOR = ' · ';

interface Props {
  readonly entry: ResolvedEntry;
  readonly entryCount: number;
  readonly onPress: () => void;
}

export function SlideCaption({
  entry,
  entryCount,
  onPress,
}: Props): ReactElement {
  const t = useTranslation();
  const {isTablet} = useWindowLayout();
  const isCompact = useIsCompact();
  const titleVariant = isTablet ? 'display' : 'title';
  // An entry with no diagram shows its description on its card.
  const hasDescription = entry.flow !== null && entry.description !== '';
  return (
    <Touchable
      testID="slide-caption"
      accessibilityHint={t('notes.presenter.showPlan')}
      onPress={onPress}
      style={[styles.caption, isCompact && styles.compactCaption]}>
      <View style={styles.row}>
        <Text
          testID="slide-title"
          variant={isCompact ? 'heading' : titleVariant}
          numberOfLines={isCompact ? 1 : 2}
          style={styles.title}>
          {entry.displayTitle}
        </Text>
        <Icon name="chevron-up" color="textSecondary" />
      </View>
      <Text
        variant={isCompact ? 'caption' : 'body'}
        color="textSecondary"
        numberOfLines={1}>
        {formatEntryPosition(t, entry.index, entryCount)}
        {entry.minutes > 0 && (
          <>
            {SEPARATOR}
            <Text
              variant={isCompact ? 'labelSmall' : 'subheading'}
              color="gold">
              {t('notes.minutes', {minutes: entry.minutes})}
            </Text>
          </>
        )}
        {hasDescription && isCompact && SEPARATOR + entry.description}
      </Text>
      {hasDescription && !isCompact && (
        <Text numberOfLines={2}>{entry.description}</Text>
      )}
    </Touchable>
  );
}
