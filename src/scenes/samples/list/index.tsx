import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Card} from 'src/components/Card';
import {CourtThumbnail} from 'src/components/CourtThumbnail';
import {Text} from 'src/components/Text';
import type {Sample} from 'src/features/samples/createSample';
import {SampleFacts} from 'src/scenes/samples/facts';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {styles} from './styles';

interface Props {
  readonly samples: readonly Sample[];
  readonly selectedSample: Sample | null;
  readonly columnCount: number;
  readonly onSelect: (index: number) => void;
}

const MAX_THUMBNAIL_SIZE = 112;
const THUMBNAIL_WIDTH_SHARE = 0.29;

export function SampleList({
  samples,
  selectedSample,
  columnCount,
  onSelect,
}: Props): ReactElement {
  const {width} = useWindowLayout();
  const thumbnailSize = Math.min(
    MAX_THUMBNAIL_SIZE,
    Math.round(width * THUMBNAIL_WIDTH_SHARE),
  );
  return (
    <ScrollView
      testID="sample-list"
      style={styles.list}
      contentContainerStyle={styles.grid}>
      {samples.map((sample, index) => (
        <View
          key={sample.id}
          style={[styles.cell, {width: `${100 / columnCount}%`}]}>
          <Card
            aria-selected={sample === selectedSample}
            isSelected={sample === selectedSample}
            onPress={() => onSelect(index)}
            style={styles.card}>
            <CourtThumbnail flow={sample.flow} size={thumbnailSize} />
            <View style={styles.texts}>
              <Text variant="subheading">{sample.flow.title}</Text>
              <Text variant="caption" color="textSecondary">
                {sample.aim}
              </Text>
              <SampleFacts flow={sample.flow} />
            </View>
          </Card>
        </View>
      ))}
    </ScrollView>
  );
}
