import type {CourtLayout, Size} from 'src/domain/court/layout';
import {
  buildSprites,
  getSpritePose,
  type PieceAppearance,
  type SpriteMotion,
} from 'src/domain/drawing/sprites';
import {listAnnotationsAt} from 'src/domain/flow/annotations';
import type {FlowContent} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';
import {
  buildPlaybackSchedule,
  getMomentAt,
  type Moment,
  type PlaybackSchedule,
} from 'src/domain/playback/schedule';
import type {Simulation} from 'src/domain/simulation/simulateFlow';
import {
  HEADER_HEIGHT,
  computeFrameLayout,
  type FrameLayout,
} from './frameLayout';

export const FRAME_RATE = 30;
/** Chat apps start and loop a video at once, so its first and last frames are held. */
const START_HOLD_MS = 500;
const END_HOLD_MS = 1000;

/** An image that the encoder holds, with the size at which it is drawn. */
export interface VideoImage extends Size {
  readonly imageIndex: number;
}

export interface SpriteImage extends VideoImage {
  readonly appearance: PieceAppearance;
}

interface VideoSprite {
  readonly image: SpriteImage;
  readonly motion: SpriteMotion;
}

/** The consecutive frames of one action. `endFrameIndex` is exclusive. */
export interface VideoSegment {
  readonly actionIndex: number;
  readonly startFrameIndex: number;
  readonly endFrameIndex: number;
  /** Opaque and beneath the pieces: the court and the paths. */
  readonly background: VideoImage;
  /** Above the pieces: the header and the annotations. */
  readonly foreground: VideoImage;
}

/** Its size depends on the pieces and actions, never on the frame count. */
export interface VideoPlan {
  readonly layout: FrameLayout;
  readonly schedule: PlaybackSchedule;
  readonly frameCount: number;
  /** One for each distinct appearance. */
  readonly spriteImages: readonly SpriteImage[];
  readonly sprites: readonly VideoSprite[];
  readonly segments: readonly VideoSegment[];
}

type Placement = VideoImage & Point;
type MeasureGlyph = (appearance: PieceAppearance, pieceRadius: number) => Size;

export function getVideoDurationMs(schedule: PlaybackSchedule): number {
  return START_HOLD_MS + schedule.durationMs + END_HOLD_MS;
}

function countFrames(schedule: PlaybackSchedule): number {
  return Math.round((getVideoDurationMs(schedule) * FRAME_RATE) / 1000);
}

export function getFrameMoment(
  schedule: PlaybackSchedule,
  frameIndex: number,
): Moment {
  return getMomentAt(
    schedule,
    (frameIndex * 1000) / FRAME_RATE - START_HOLD_MS,
  );
}

function planSegments(
  flow: FlowContent,
  schedule: PlaybackSchedule,
  {width, height}: Size,
  firstImageIndex: number,
): VideoSegment[] {
  const frameCount = countFrames(schedule);
  const starts: {actionIndex: number; frameIndex: number}[] = [];
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const {actionIndex} = getFrameMoment(schedule, frameIndex);
    if (actionIndex !== starts[starts.length - 1]?.actionIndex) {
      starts.push({actionIndex, frameIndex});
    }
  }
  return starts.map(({actionIndex, frameIndex}, segmentIndex) => {
    const imageIndex = firstImageIndex + 2 * segmentIndex;
    const isAnnotated = listAnnotationsAt(flow, actionIndex).length > 0;
    return {
      actionIndex,
      startFrameIndex: frameIndex,
      endFrameIndex: starts[segmentIndex + 1]?.frameIndex ?? frameCount,
      background: {imageIndex, width, height},
      foreground: {
        imageIndex: imageIndex + 1,
        width,
        height: isAnnotated ? height : HEADER_HEIGHT,
      },
    };
  });
}

export function planVideo(
  flow: FlowContent,
  simulation: Simulation,
  measureGlyph: MeasureGlyph,
): VideoPlan {
  const layout = computeFrameLayout(flow.viewRange);
  const schedule = buildPlaybackSchedule(simulation, flow.annotations);
  const imagesByAppearance = new Map<string, SpriteImage>();
  const sprites = buildSprites(flow, simulation).map(({appearance, motion}) => {
    const key = JSON.stringify(appearance);
    const image = imagesByAppearance.get(key) ?? {
      imageIndex: imagesByAppearance.size,
      appearance,
      ...measureGlyph(appearance, layout.court.pieceRadius),
    };
    imagesByAppearance.set(key, image);
    return {image, motion};
  });
  return {
    layout,
    schedule,
    frameCount: countFrames(schedule),
    spriteImages: [...imagesByAppearance.values()],
    sprites,
    segments: planSegments(flow, schedule, layout, imagesByAppearance.size),
  };
}

/** Returns null for a sprite that is transparent or outside the court's view. Whole pixels keep text sharp. */
function placeSprite(
  {image, motion}: VideoSprite,
  court: CourtLayout,
  tMs: number,
): Placement | null {
  const pose = getSpritePose(motion, court, tMs);
  const width = Math.round(image.width * pose.scale);
  const height = Math.round(image.height * pose.scale);
  const x = Math.round(pose.x - width / 2);
  const y = Math.round(pose.y - height / 2);
  const isInView =
    x > -width && x < court.width && y > -height && y < court.height;
  return pose.opacity > 0 && isInView
    ? {imageIndex: image.imageIndex, x, y: HEADER_HEIGHT + y, width, height}
    : null;
}

/** Returns the images of one frame of `segment`, in drawing order. */
export function planFrame(
  plan: VideoPlan,
  segment: VideoSegment,
  frameIndex: number,
): Placement[] {
  const {tMs} = getFrameMoment(plan.schedule, frameIndex);
  return [
    {...segment.background, x: 0, y: 0},
    ...plan.sprites.flatMap(
      sprite => placeSprite(sprite, plan.layout.court, tMs) ?? [],
    ),
    {...segment.foreground, x: 0, y: 0},
  ];
}
