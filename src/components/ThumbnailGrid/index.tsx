import type {ReactElement} from 'react';
import {View} from 'react-native';
import {CourtThumbnail} from 'src/components/CourtThumbnail';
import {OptionCard} from 'src/components/OptionCard';
import {useMeasuredSize} from 'src/components/useMeasuredSize';
import type {FlowContent} from 'src/domain/flow/types';
import {breakpoints, spacing} from 'src/theme';
import {styles} from './styles';

export interface ThumbnailOption {
  readonly key: string;
  readonly label: string;
  readonly flow: FlowContent;
  readonly isSelected: boolean;
  onSelect(): void;
}

interface Props {
  readonly options: readonly ThumbnailOption[];
  /** The grid has this many columns on a phone, and more where they fit. */
  readonly minColumnCount?: number;
}

const MIN_WIDE_COLUMN_WIDTH = 88;

/** Option cards that each show a court. */
export function ThumbnailGrid({
  options,
  minColumnCount = 3,
}: Props): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const gridWidth = size?.width ?? 0;
  const columnCount =
    gridWidth < breakpoints.medium
      ? minColumnCount
      : Math.max(
          minColumnCount,
          Math.min(
            options.length,
            Math.floor(gridWidth / MIN_WIDE_COLUMN_WIDTH),
          ),
        );
  const width = Math.floor(
    (gridWidth - spacing.xs * (columnCount - 1)) / columnCount,
  );
  return (
    <View role="radiogroup" onLayout={handleLayout} style={styles.grid}>
      {size &&
        options.map(({key, label, flow, isSelected, onSelect}) => (
          <OptionCard
            key={key}
            label={label}
            isSelected={isSelected}
            onPress={onSelect}
            style={{width}}>
            <CourtThumbnail flow={flow} size={width - spacing.md} />
          </OptionCard>
        ))}
    </View>
  );
}
