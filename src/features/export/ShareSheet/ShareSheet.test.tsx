import {screen} from '@testing-library/react-native';
import {ActionPaths} from 'src/components/Court/ActionPaths';
import {LAYOUT_TIMEOUT_MS} from 'src/features/export/capture/CaptureHost';
import {buildEntry, buildFlow, buildNote} from 'test/builders';
import {advanceTime, pressControl} from 'test/jest/renderScene';
import {
  ONE_TWO,
  closeSheet,
  exportFormat,
  queryMountedDrawing,
  renderFlowSheet,
  renderNoteSheet,
  renderShareSheet,
} from 'test/jest/shareSheetDriver';

describe('choosing a format', () => {
  test('a flow with no actions has no video', async () => {
    await renderShareSheet({type: 'flow', flow: buildFlow()});
    expect(
      screen.getByRole('button', {name: /Add an action first/}),
    ).toBeDisabled();
  });

  test('an empty note has no plan sheet', async () => {
    await renderShareSheet({type: 'note', note: buildNote()});
    expect(
      screen.getByRole('button', {name: /Add an entry first/}),
    ).toBeDisabled();
  });

  test('an impossible action is pointed out', async () => {
    await renderShareSheet({
      type: 'flow',
      flow: {...ONE_TWO, actions: ONE_TWO.actions.slice(1)},
    });
    expect(screen.getByText(/^Action 1 needs fixing/)).toBeOnTheScreen();
  });

  test('the other formats are disabled during an export', async () => {
    await renderFlowSheet();
    await pressControl(/^Video/);
    expect(screen.getByRole('button', {name: /^Image/})).toBeDisabled();
  });
});

describe('share files', () => {
  test.each([
    ['Flow file', renderFlowSheet, '/cache/One-two.ffl'],
    ['Note file', renderNoteSheet, '/cache/Tuesday.ffn'],
  ])(
    '%s opens the system share sheet',
    async (title, renderSheet, expectedPath) => {
      const {shareFiles} = await renderSheet();
      await exportFormat(title);
      expect(shareFiles).toHaveBeenCalledWith(
        [expectedPath],
        'application/octet-stream',
      );
    },
  );

  test('a note over the size limit is refused', async () => {
    const keyframes = Array.from({length: 4000}, (_, tMs) => ({
      tMs,
      x: 0.12345,
      y: 0.12345,
    }));
    const defenderTracks = [0, 1, 2, 3].map(index => ({
      pieceId: `blue-${index}`,
      keyframes,
    }));
    const flows = Array.from({length: 20}, () => buildFlow({defenderTracks}));
    const entries = flows.map(({id}) => buildEntry({flowId: id}));
    const {files} = await renderShareSheet(
      {type: 'note', note: buildNote({entries})},
      {flows},
    );
    await exportFormat('Note file');
    expect(screen.getByText(/^This note is too big/)).toBeOnTheScreen();
    expect(files.size).toBe(0);
  });

  test("a failed load of a note's flows can be retried", async () => {
    const {repositories, shareFiles} = await renderNoteSheet();
    jest
      .spyOn(repositories.flows, 'findByIds')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await exportFormat('Note file');
    await pressControl('Try again');
    expect(shareFiles).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['Video', renderFlowSheet],
  ['Image', renderFlowSheet],
  ['Step sheet', renderFlowSheet],
  ['Flow file', renderFlowSheet],
  ['Plan sheet', renderNoteSheet],
  ['Note file', renderNoteSheet],
])('names in the %s', (title, renderSheet) => {
  test('are included by default', async () => {
    const {files} = await renderSheet();
    const drawnTexts = await exportFormat(title);
    expect([...drawnTexts, ...files.values()].join()).toContain('Ken');
  });

  test('are left out with "Numbers only"', async () => {
    const {files} = await renderSheet();
    await pressControl(/^Numbers only/, 'switch');
    const drawnTexts = await exportFormat(title);
    expect(files.size).toBeGreaterThan(0);
    expect([...drawnTexts, ...files.values()].join()).not.toContain('Ken');
  });
});

test('"Numbers only" stays on when the sheet is reopened', async () => {
  await renderFlowSheet();
  await pressControl(/^Numbers only/, 'switch');
  await closeSheet();
  await pressControl('Open');
  expect(screen.getByRole('switch')).toBeChecked();
});

describe('images', () => {
  const moment = {tMs: 1000, actionIndex: 1};

  test('an image has the caption and annotations of its moment', async () => {
    await renderShareSheet({type: 'flow', flow: ONE_TWO, moment});
    expect(await exportFormat('Image')).toEqual(
      expect.arrayContaining([
        'Step 2 of 2 · #7 Ken passes to #4',
        'First time',
      ]),
    );
  });

  test.each([
    [true, 2],
    [false, 0],
  ])(
    'with arePathsVisible %s, an image has %d paths',
    async (arePathsVisible, expectedCount) => {
      await renderShareSheet({
        type: 'flow',
        flow: ONE_TWO,
        moment,
        arePathsVisible,
      });
      await pressControl(/^Image/);
      expect(
        queryMountedDrawing()?.findByType(ActionPaths).props.paths,
      ).toHaveLength(expectedCount);
    },
  );

  test('one failed capture is repeated without an error', async () => {
    const {svgRasterizer} = await renderFlowSheet();
    jest
      .spyOn(svgRasterizer, 'capturePng')
      .mockRejectedValueOnce(new Error('timeout'));
    await exportFormat('Image');
    expect(screen.getByText('Your image is ready')).toBeOnTheScreen();
  });

  test('a drawing that is never laid out fails the export', async () => {
    await renderFlowSheet();
    await pressControl(/^Image/);
    await advanceTime(LAYOUT_TIMEOUT_MS);
    await advanceTime(LAYOUT_TIMEOUT_MS);
    expect(screen.getByText(/^Couldn't finish/)).toBeOnTheScreen();
  });

  test('the pages of a plan sheet are shared together', async () => {
    const {shareFiles} = await renderNoteSheet();
    await exportFormat('Plan sheet');
    await pressControl('Share');
    expect(shareFiles).toHaveBeenCalledWith(
      ['/cache/Tuesday 1.png', '/cache/Tuesday 2.png'],
      'image/png',
    );
  });
});
