import {useEffect, type ReactElement} from 'react';
import Animated, {
  Easing,
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Circle, G} from 'react-native-svg';
import {PathArrow} from 'src/components/Court/PathArrow';
import {SvgLayer} from 'src/components/Court/SvgLayer';
import {Icon} from 'src/components/Icon';
import {toViewPoint} from 'src/domain/court/layout';
import {smoothTrace, trimPath, type Path} from 'src/domain/geometry/path';
import type {Point} from 'src/domain/geometry/point';
import {appendRoute, createTrack, sampleTrack} from 'src/domain/timeline/track';
import type {TutorialStep} from 'src/domain/tutorial/tutorial';
import {useActionsViewModel} from 'src/scenes/board/actions-mode/useActionsViewModel';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {TouchLayer} from 'src/scenes/board/touch-layer';
import {colors} from 'src/theme';
import {styles} from './styles';

/** In metres, for the 3-1. A single position is a tap. */
const GUIDE_ROUTES: Partial<Record<TutorialStep | 'done', Path>> = {
  pass: [{x: 17.5, y: 15}],
  run: smoothTrace([
    {x: 10, y: 19},
    {x: 8.5, y: 12},
    {x: 5, y: 7},
  ]),
  shot: [{x: 8.9, y: -0.2}],
};
const CYCLE_MS = 1600;
const HALO_RADII = 1.8;
const HAND_SIZE = 34;
/** Where the fingertip is inside the icon. */
const FINGERTIP: Point = {x: 12, y: -2};
const TAP_BOUNCE_PT = 10;

function AnimatedGuide({route}: {readonly route: Path}): ReactElement {
  const {layout} = useStage();
  const progress = useSharedValue(0);
  const points = route.map(position => toViewPoint(layout, position));
  const [start] = points;
  const isTap = points.length === 1;
  const track = createTrack(start);
  appendRoute(track, points, 0.15, 0.85);

  useEffect(() => {
    progress.set(
      withRepeat(
        withTiming(1, {duration: CYCLE_MS, easing: Easing.linear}),
        -1,
      ),
    );
    return () => cancelAnimation(progress);
  }, [progress]);

  const handStyle = useAnimatedStyle(() => {
    const {x, y} = sampleTrack(track, progress.get());
    const bounce = isTap
      ? Math.sin(progress.get() * Math.PI) * TAP_BOUNCE_PT
      : 0;
    return {
      transform: [
        {translateX: x - FINGERTIP.x},
        {translateY: y - FINGERTIP.y + bounce},
      ],
    };
  });

  return (
    <>
      <SvgLayer size={layout}>
        <Circle
          cx={start.x}
          cy={start.y}
          r={layout.pieceRadius * HALO_RADII}
          fill={colors.goldSoft}
          stroke={colors.gold}
          strokeWidth={1.5}
        />
        {!isTap && (
          <G strokeOpacity={0.5} fillOpacity={0.5}>
            <PathArrow
              points={trimPath(points, layout.pieceRadius * HALO_RADII, 0)}
              type="run"
              unit={2}
            />
          </G>
        )}
      </SvgLayer>
      <Animated.View style={[styles.hand, handStyle]}>
        <Icon name="hand-pointing-up" size={HAND_SIZE} />
      </Animated.View>
    </>
  );
}

/** Takes the court's touches as Actions mode does, and shows where the step's gesture goes. */
export function GestureGuide({
  step,
}: {
  readonly step: TutorialStep | 'done';
}): ReactElement {
  const {touchHandlers} = useActionsViewModel();
  const route = GUIDE_ROUTES[step];
  return (
    <>
      {route && <AnimatedGuide key={step} route={route} />}
      <TouchLayer {...touchHandlers} />
    </>
  );
}
