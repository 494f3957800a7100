import {memo, type ReactElement} from 'react';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import {toCourtPosition, type CourtLayout} from 'src/domain/court/layout';
import {getSpritePose, type Sprite} from 'src/domain/drawing/sprites';
import type {Point} from 'src/domain/geometry/point';
import {createTrack} from 'src/domain/timeline/track';
import {useTranslation} from 'src/i18n';
import {formatPieceLabel} from 'src/i18n/flowLabels';
import {PieceImage, getGlyphSize} from './PieceGlyph';
import {styles} from './styles';

/** Displaces pieces while a finger drags them, in view coordinates. */
export interface PieceDrag {
  readonly pieceIds: readonly string[];
  readonly center: Point;
}

interface Props {
  readonly sprite: Sprite;
  readonly layout: CourtLayout;
  readonly playheadMs: DerivedValue<number>;
  readonly drag?: DerivedValue<PieceDrag | null>;
}

/** Moves one sprite on the UI thread. Android redraws a whole Svg on any change, so only the view is transformed. */
export const SpriteView = memo(function AnimatedSprite({
  sprite,
  layout,
  playheadMs,
  drag,
}: Props): ReactElement {
  const t = useTranslation();
  const {pieceId, appearance, motion} = sprite;
  const {width, height} = getGlyphSize(appearance, layout.pieceRadius);
  const poseStyle = useAnimatedStyle(() => {
    const activeDrag = drag?.get();
    const draggedMotion = activeDrag?.pieceIds.includes(pieceId)
      ? {
          ...motion,
          track: createTrack(toCourtPosition(layout, activeDrag.center)),
        }
      : null;
    const {x, y, scale, opacity} = getSpritePose(
      draggedMotion ?? motion,
      layout,
      playheadMs.get(),
    );
    return {
      opacity,
      transform: [
        {translateX: x - width / 2},
        {translateY: y - height / 2},
        {scale: draggedMotion ? 1.2 : scale},
      ],
    };
  });
  const {type} = appearance;
  const identityProps =
    type !== 'ballShadow' &&
    ({
      accessible: true,
      role: 'img',
      'aria-label': formatPieceLabel(t, {...appearance, type}),
      testID: `piece-${pieceId}`,
    } as const);
  return (
    <Animated.View
      {...identityProps}
      style={[styles.sprite, {width, height}, poseStyle]}>
      <PieceImage
        {...appearance}
        pieceRadius={layout.pieceRadius}
        isRotated={layout.isRotated}
      />
    </Animated.View>
  );
});
