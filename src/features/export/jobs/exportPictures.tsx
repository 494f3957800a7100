import {buildSprites} from 'src/domain/drawing/sprites';
import {createFileName, formatPageSuffix} from 'src/domain/export/fileName';
import {computeFrameLayout} from 'src/domain/export/frameLayout';
import {PAGE_SIZE, paginatePlan} from 'src/domain/export/planSheetLayout';
import {computeStepSheetLayout} from 'src/domain/export/stepSheetLayout';
import {buildMomentStill, buildOverviewStill} from 'src/domain/export/stills';
import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {Frame} from 'src/features/export/drawings/FrameLayers';
import {PlanSheetPage} from 'src/features/export/drawings/PlanSheetPage';
import {StepSheet} from 'src/features/export/drawings/StepSheet';
import {formatStepCaption} from 'src/features/export/labels';
import type {
  Drawing,
  ExportedMedia,
  FlowSubject,
  MediaFormat,
} from 'src/features/export/types';
import {resolveEntries} from 'src/features/notes/resolveEntries';
import {formatFlowSummary} from 'src/i18n/flowLabels';
import type {ExportContext} from './ExportContext';

/** Gives an A4 page about 200 pixels to the inch. */
const PICTURE_SCALE = 1.6;

interface Page extends Omit<Drawing, 'scale'> {
  readonly fileName: string;
}

/** Writes each page before it captures the next, and keeps only the first in memory. */
async function writePages(
  format: MediaFormat,
  pages: readonly Page[],
  {fileSharing, captureDrawing, reportProgress}: ExportContext,
): Promise<ExportedMedia> {
  const paths: string[] = [];
  let firstPngBase64 = '';
  for (const {fileName, element, size} of pages) {
    const pngBase64 = await captureDrawing({
      element,
      size,
      scale: PICTURE_SCALE,
    });
    const path = await fileSharing.createCachePath(fileName);
    await fileSharing.writeFile(path, pngBase64, 'base64');
    firstPngBase64 ||= pngBase64;
    paths.push(path);
    reportProgress(paths.length / pages.length);
  }
  const {width, height} = pages[0].size;
  return {format, paths, preview: {width, height, pngBase64: firstPngBase64}};
}

export function exportImage(
  {flow, moment, arePathsVisible}: FlowSubject,
  context: ExportContext,
): Promise<ExportedMedia> {
  const simulation = simulateFlow(flow);
  const {timeline} = simulation;
  const layout = computeFrameLayout(flow.viewRange);
  const content = moment
    ? {
        still: buildMomentStill(flow, timeline, moment, arePathsVisible),
        caption: formatStepCaption(
          context.t,
          flow,
          timeline,
          moment.actionIndex,
        ),
      }
    : {
        still: buildOverviewStill(flow, timeline),
        caption: formatFlowSummary(context.t, flow),
      };
  const page = {
    fileName: createFileName(flow.title, '.png'),
    size: layout,
    element: (
      <Frame
        {...content}
        flow={flow}
        layout={layout}
        sprites={buildSprites(flow, simulation)}
      />
    ),
  };
  return writePages('image', [page], context);
}

export function exportStepSheet(
  flow: Flow,
  context: ExportContext,
): Promise<ExportedMedia> {
  const simulation = simulateFlow(flow);
  const layout = computeStepSheetLayout(flow, simulation);
  const page = {
    fileName: createFileName(
      flow.title,
      ` - ${context.t('sharing.stepSheetFileSuffix')}.png`,
    ),
    size: layout,
    element: <StepSheet flow={flow} simulation={simulation} layout={layout} />,
  };
  return writePages('stepSheet', [page], context);
}

export function exportPlanSheet(
  note: Note,
  flows: readonly Flow[],
  context: ExportContext,
): Promise<ExportedMedia> {
  const planPages = paginatePlan(
    note.description,
    resolveEntries(context.t, {note, flows}),
  );
  const pageCount = planPages.length;
  const pages = planPages.map((page, pageIndex) => ({
    fileName: createFileName(
      note.title,
      `${formatPageSuffix(pageIndex, pageCount)}.png`,
    ),
    size: PAGE_SIZE,
    element: (
      <PlanSheetPage
        note={note}
        page={page}
        pageIndex={pageIndex}
        pageCount={pageCount}
      />
    ),
  }));
  return writePages('planSheet', pages, context);
}
