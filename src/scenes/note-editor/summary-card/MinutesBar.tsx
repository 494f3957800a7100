import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {NoteEntry} from 'src/domain/library/types';
import {colors} from 'src/theme';
import {styles} from './styles';

const FLOW_SEGMENT_COLORS = [colors.progress, colors.gold, colors.teal];

interface Props {
  readonly entries: readonly NoteEntry[];
}

/** One segment for each entry, in proportion to its minutes. An entry with no flow is grey. */
export function MinutesBar({entries}: Props): ReactElement {
  const timedEntries = entries.filter(entry => entry.minutes > 0);
  return (
    <View
      aria-hidden
      style={[styles.bar, timedEntries.length === 0 && styles.emptyBar]}>
      {timedEntries.map(({id, flowId, minutes}, index) => {
        const backgroundColor =
          flowId === null
            ? colors.borderStrong
            : FLOW_SEGMENT_COLORS[index % FLOW_SEGMENT_COLORS.length];
        return (
          <View
            key={id}
            style={[styles.segment, {flex: minutes, backgroundColor}]}
          />
        );
      })}
    </View>
  );
}
