import {G} from 'react-native-svg';
import {PieceGlyph, getGlyphSize} from 'src/components/Court/PieceGlyph';
import type {CourtLayout} from 'src/domain/court/layout';
import {buildSprites} from 'src/domain/drawing/sprites';
import {createFileName} from 'src/domain/export/fileName';
import {
  getFrameMoment,
  getVideoDurationMs,
  planVideo,
  type SpriteImage,
} from 'src/domain/export/videoPlan';
import {buildMomentStill} from 'src/domain/export/stills';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {
  Frame,
  FrameBackground,
  FrameForeground,
  type FrameProps,
} from 'src/features/export/drawings/FrameLayers';
import {formatStepCaption} from 'src/features/export/labels';
import type {
  Drawing,
  ExportedMedia,
  FlowSubject,
} from 'src/features/export/types';
import {encodeVideo, type VideoRenderer} from './encodeVideo';
import type {ExportContext} from './ExportContext';

/** A lofted ball is drawn at up to 1.8 times its size. */
const BALL_SCALE = 2;

function drawSprite(
  {appearance, width, height}: SpriteImage,
  court: CourtLayout,
): Drawing {
  return {
    size: {width, height},
    scale: appearance.type === 'ball' ? BALL_SCALE : 1,
    element: (
      <G transform={`translate(${width / 2} ${height / 2})`}>
        <PieceGlyph appearance={appearance} layout={court} />
      </G>
    ),
  };
}

export async function exportVideo(
  {flow, arePathsVisible}: FlowSubject,
  context: ExportContext,
): Promise<ExportedMedia> {
  const simulation = simulateFlow(flow);
  const {timeline} = simulation;
  const plan = planVideo(flow, simulation, getGlyphSize);
  const {layout, schedule} = plan;

  function getFrameProps(frameIndex: number): FrameProps {
    const moment = getFrameMoment(schedule, frameIndex);
    return {
      flow,
      layout,
      still: buildMomentStill(flow, timeline, moment, arePathsVisible),
      caption: formatStepCaption(context.t, flow, timeline, moment.actionIndex),
    };
  }

  const renderer: VideoRenderer = {
    drawSprite: image => drawSprite(image, layout.court),
    drawBackground: ({background, startFrameIndex}) => ({
      size: background,
      scale: 1,
      element: <FrameBackground {...getFrameProps(startFrameIndex)} />,
    }),
    drawForeground: ({foreground, startFrameIndex}) => ({
      size: foreground,
      scale: 1,
      element: <FrameForeground {...getFrameProps(startFrameIndex)} />,
    }),
  };
  const pngBase64 = await context.captureDrawing({
    size: layout,
    scale: 1,
    element: (
      <Frame
        {...getFrameProps(plan.frameCount - 1)}
        sprites={buildSprites(flow, simulation)}
      />
    ),
  });
  const outputPath = await context.fileSharing.createCachePath(
    createFileName(flow.title, '.mp4'),
  );
  await encodeVideo(plan, renderer, outputPath, context);
  return {
    format: 'video',
    paths: [outputPath],
    preview: {width: layout.width, height: layout.height, pngBase64},
    durationMs: getVideoDurationMs(schedule),
  };
}
