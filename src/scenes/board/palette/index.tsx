import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Card} from 'src/components/Card';
import {PieceImage} from 'src/components/Court/PieceGlyph';
import type {PieceType} from 'src/domain/flow/types';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {styles} from './styles';
import {usePaletteViewModel} from './usePaletteViewModel';

const DEFAULT_ICON_RADIUS = 13;
/** Scales each glyph to about the same size in its button. */
const ICON_RADII: Partial<Record<PieceType, number>> = {
  ball: 24,
  cone: 19,
  marker: 21,
  ladder: 7,
};

export function Palette(): ReactElement {
  const items = usePaletteViewModel();
  const {isLandscape} = useWindowLayout();
  return (
    <ScrollView
      horizontal={!isLandscape}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.items, isLandscape && styles.wrappedItems]}
      style={styles.palette}>
      {items.map(({template, label, isSelected, isDisabled, addToCourt}) => (
        <Card
          key={label}
          aria-label={label}
          aria-selected={isSelected}
          isSelected={isSelected}
          disabled={isDisabled}
          onPress={addToCourt}
          style={[styles.item, !isSelected && styles.unselectedItem]}>
          <View style={styles.glyph}>
            <PieceImage
              {...template}
              name={null}
              number={null}
              pinned={false}
              rotationDegrees={template.type === 'ladder' ? 45 : 0}
              pieceRadius={ICON_RADII[template.type] ?? DEFAULT_ICON_RADIUS}
              isRotated={false}
            />
          </View>
        </Card>
      ))}
    </ScrollView>
  );
}
