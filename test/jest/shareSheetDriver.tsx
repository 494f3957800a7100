import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Text as SvgText} from 'react-native-svg';
import {Button} from 'src/components/Button';
import {Screen} from 'src/components/Screen';
import {passTo} from 'src/domain/editor/script';
import {ShareSheet, type ShareSubject} from 'src/features/export/ShareSheet';
import type {LibraryBatch} from 'src/repositories';
import {
  buildAnnotation,
  buildBall,
  buildDrill,
  buildEntry,
  buildNote,
  buildPlayer,
} from 'test/builders';
import {advanceTime, pressControl, renderScene} from './renderScene';

/** Opens the Share sheet on `subject`, and returns the services and spies on them. "Open" reopens it. */
export async function renderShareSheet(
  subject: ShareSubject,
  library?: LibraryBatch,
) {
  function HostScene() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <Screen>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <ShareSheet
          subject={isOpen ? subject : null}
          onClose={() => setIsOpen(false)}
        />
      </Screen>
    );
  }
  const {services} = await renderScene('Home', HostScene, {library});
  return {
    ...services,
    shareFiles: jest.spyOn(services.fileSharing, 'shareFiles'),
  };
}

const PIECES = [
  buildPlayer('red-4', 2, 10),
  {...buildPlayer('red-7', 18, 10), name: 'Ken'},
  buildBall('ball', 2, 10),
];

/** Two passes of 0.5 s between 4 and 7 Ken. The second is annotated. */
export const ONE_TWO = {
  ...buildDrill(PIECES, [passTo('red-7'), passTo('red-4')]),
  title: 'One-two',
  annotations: [buildAnnotation({actionIndex: 1, text: 'First time'})],
};
const NOTE = buildNote({
  title: 'Tuesday',
  entries: [1, 2, 3, 4].map(() => buildEntry({flowId: ONE_TWO.id})),
});

export function renderFlowSheet() {
  return renderShareSheet({type: 'flow', flow: ONE_TWO});
}

/** Opens the sheet on "Tuesday", whose plan sheet has two pages. */
export function renderNoteSheet() {
  return renderShareSheet({type: 'note', note: NOTE}, {flows: [ONE_TWO]});
}

export async function closeSheet(): Promise<void> {
  fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape');
  await advanceTime(300);
}

export function queryMountedDrawing() {
  return screen.queryByTestId('mounted-drawing', {includeHiddenElements: true});
}

/** Lays out each drawing that the export mounts, until it mounts no more. Returns the text that they drew. */
export async function completeCaptures(
  maxCaptureCount: number = Infinity,
): Promise<string[]> {
  const drawing = queryMountedDrawing();
  if (!drawing || maxCaptureCount === 0) {
    return [];
  }
  const texts = drawing
    .findAllByType(SvgText)
    .map(node => String(node.props.children));
  fireEvent(drawing, 'layout');
  await advanceTime();
  return [...texts, ...(await completeCaptures(maxCaptureCount - 1))];
}

/** Presses the format's row and completes the export. Returns the text that it drew. */
export async function exportFormat(title: string): Promise<string[]> {
  await pressControl(new RegExp(`^${title}`));
  return completeCaptures();
}
