import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'src/components/Text';
import type {SlideProps} from 'src/scenes/presenter/types';
import {styles} from './styles';

/** The note's title above one segment for each entry. */
export function NoteProgress({entry, viewModel}: SlideProps): ReactElement {
  return (
    <View style={styles.progress}>
      <Text variant="labelSmall" color="textSecondary" numberOfLines={1}>
        {viewModel.note.title}
      </Text>
      <View aria-hidden style={styles.segments}>
        {viewModel.entries.map(({id, index}) => (
          <View
            key={id}
            style={[
              styles.segment,
              index < entry.index && styles.pastSegment,
              index === entry.index && styles.currentSegment,
            ]}
          />
        ))}
      </View>
    </View>
  );
}
