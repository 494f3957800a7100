import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {NoteEntry} from 'src/domain/library/types';
import {getSegmentColor} from 'src/features/notes/getSegmentColor';
import {styles} from './styles';

interface Props {
  readonly entries: readonly NoteEntry[];
}

/** One segment for each entry, in proportion to its minutes. */
export function MinutesBar({entries}: Props): ReactElement {
  const timedEntries = entries.filter(entry => entry.minutes > 0);
  return (
    <View
      aria-hidden
      style={[styles.bar, timedEntries.length === 0 && styles.emptyBar]}>
      {timedEntries.map(entry => {
        const {id, minutes} = entry;
        const backgroundColor = getSegmentColor(
          entries,
          entries.indexOf(entry),
        );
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
