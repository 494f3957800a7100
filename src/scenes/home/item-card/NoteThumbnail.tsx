import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import type {Note} from 'src/domain/library/types';
import {computeEntryTimes, getTotalMinutes} from 'src/domain/note/timing';
import {getSegmentColor} from 'src/features/notes/getSegmentColor';
import {useTranslation} from 'src/i18n';
import {colors} from 'src/theme';
import {styles} from './styles';

// Lengths are in the units of the 100 × 100 view box.
const RING_RADIUS = 37;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const SEGMENT_GAP = 2.5;

interface Props {
  readonly note: Note;
  readonly size: number;
}

/** A note's total minutes, inside a ring that has one segment for each entry. */
export function NoteThumbnail({note, size}: Props): ReactElement {
  const t = useTranslation();
  const totalMinutes = getTotalMinutes(note);
  const tileStyle = [styles.tile, {width: size, height: size}];
  if (totalMinutes === 0) {
    return (
      <View style={tileStyle}>
        <Icon name="clipboard-text-outline" size={36} color="gold" />
      </View>
    );
  }
  const lengthPerMinute = RING_LENGTH / totalMinutes;
  return (
    <View style={tileStyle}>
      <Svg
        width={size}
        height={size}
        viewBox="-50 -50 100 100"
        style={styles.ring}>
        <G fill="none" strokeWidth={6} transform="rotate(-90)">
          <Circle r={RING_RADIUS} stroke={colors.track} />
          {computeEntryTimes(note.entries).map(
            ({startMinute, endMinute}, index) => {
              const length = (endMinute - startMinute) * lengthPerMinute;
              return (
                length > 0 && (
                  <Circle
                    key={index}
                    r={RING_RADIUS}
                    stroke={getSegmentColor(note.entries, index)}
                    strokeDasharray={[
                      Math.max(length - SEGMENT_GAP, length / 2),
                      RING_LENGTH,
                    ]}
                    transform={`rotate(${(360 * startMinute) / totalMinutes})`}
                  />
                )
              );
            },
          )}
        </G>
      </Svg>
      <Text
        variant={totalMinutes < 100 ? 'title' : 'subheading'}
        color="gold"
        allowFontScaling={false}>
        {totalMinutes}
      </Text>
      <Text
        variant="micro"
        color="textSecondary"
        allowFontScaling={false}
        style={styles.minutesUnit}>
        {t('home.card.minutesUnit')}
      </Text>
    </View>
  );
}
