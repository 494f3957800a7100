import type {ReactElement} from 'react';
import {View} from 'react-native';
import {CourtThumbnail} from 'src/components/CourtThumbnail';
import {Icon} from 'src/components/Icon';
import type {ResolvedEntry} from 'src/features/notes/resolveEntries';
import {styles} from './styles';

interface Props {
  readonly entry: Pick<ResolvedEntry, 'flow' | 'flowId'>;
  readonly size: number;
}

/** The entry's diagram, or an icon if it has none. */
export function EntryThumbnail({entry, size}: Props): ReactElement {
  if (entry.flow) {
    return <CourtThumbnail flow={entry.flow} size={size} />;
  }
  return (
    <View style={[styles.frame, {width: size, height: size}]}>
      {entry.flowId === null ? (
        <Icon name="whistle-outline" size={size / 2} color="gold" />
      ) : (
        <Icon name="alert-outline" size={size / 2} color="warning" />
      )}
    </View>
  );
}
