import Slider from '@react-native-community/slider';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {createAction} from 'src/domain/flow/factories';
import {END_DELAY_MS} from 'src/domain/note/slideTiming';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {PresenterScene} from 'src/scenes/presenter';
import {buildEntry, buildFlow, buildNote} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {advanceTime, pressControl, renderScene} from 'test/jest/renderScene';
import {buildPracticeFlows, buildPracticeNote} from 'test/noteBuilders';

const STEP_MS = 100;
/** Longer than any entry of these tests lasts. */
const TIMEOUT_MS = 15000;
const WATER_BREAK = buildEntry({title: 'Water break', minutes: 2});
const RONDO = buildEntry({flowId: 'rondo'});

function renderPresenter({
  entries = buildPracticeNote().entries,
  flows = buildPracticeFlows(),
  services = createFakeServices(),
  entryIndex = 0,
} = {}) {
  const note = buildNote({entries});
  return renderScene('Presenter', PresenterScene, {
    params: {noteId: note.id, entryIndex},
    services,
    library: {flows, notes: [note]},
  });
}

function getSlideTitle() {
  return screen.queryByTestId('slide-title', {includeHiddenElements: true})
    ?.props.children;
}

/** Advances in steps, so that React renders between timeouts. Returns the elapsed time, at most TIMEOUT_MS. */
async function waitForNextSlide() {
  const initialTitle = getSlideTitle();
  let elapsedMs = 0;
  while (getSlideTitle() === initialTitle && elapsedMs < TIMEOUT_MS) {
    await advanceTime(STEP_MS);
    elapsedMs += STEP_MS;
  }
  return elapsedMs;
}

describe('states', () => {
  test('a spinner shows while the note loads', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.notes, 'findByIds')
      .mockReturnValue(new Promise(() => {}));
    await renderPresenter({services});
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed load starts the note on retry', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.flows, 'findByIds')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderPresenter({services});
    await pressControl('Try again');
    expect(getSlideTitle()).toBe('Rondo');
  });

  test('an empty note has nothing to play', async () => {
    await renderPresenter({entries: []});
    expect(screen.getByText('Nothing to play')).toBeOnTheScreen();
  });

  test('the caption describes the entry at entryIndex', async () => {
    await renderPresenter({entryIndex: 1});
    expect(screen.getByTestId('slide-caption')).toHaveTextContent(
      /Paralela.*2 of 3 · 15 min.*Fake inside, then go/,
    );
  });
});

describe('continuous play', () => {
  test('a finished flow leads to the next entry', async () => {
    await renderPresenter();
    await waitForNextSlide();
    expect(getSlideTitle()).toBe('Paralela');
  });

  test('the last entry leads to the end state', async () => {
    await renderPresenter({entryIndex: 2});
    await waitForNextSlide();
    expect(screen.getByText("That's the end")).toBeOnTheScreen();
  });

  describe.each([
    ['Rondo', RONDO],
    ['Water break', WATER_BREAK],
  ])('on %s', (expectedTitle, entry) => {
    test.each(['Pause', 'Loop'])('"%s" stays on the entry', async label => {
      await renderPresenter({entries: [entry]});
      await pressControl(label);
      await waitForNextSlide();
      expect(getSlideTitle()).toBe(expectedTitle);
    });

    test('"Play" resumes after a pause', async () => {
      await renderPresenter({entries: [entry]});
      await pressControl('Pause');
      await pressControl('Play');
      await waitForNextSlide();
      expect(screen.getByText("That's the end")).toBeOnTheScreen();
    });
  });

  test('scrubbing stays on the entry', async () => {
    await renderPresenter();
    fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 1);
    await waitForNextSlide();
    expect(getSlideTitle()).toBe('Rondo');
  });

  test('half speed carries over to the next entry', async () => {
    await renderPresenter({entries: [buildEntry({flowId: 'paralela'}), RONDO]});
    const {durationMs} = simulateFlow(buildPracticeFlows()[0]);
    await pressControl('Speed 1×');
    await pressControl('Next entry');
    expect(await waitForNextSlide()).toBeGreaterThan(
      2 * durationMs + END_DELAY_MS,
    );
  });

  test('a scene that covers the Presenter pauses it', async () => {
    const {navigation} = await renderPresenter();
    act(() => navigation.navigate('Settings'));
    await waitForNextSlide();
    expect(getSlideTitle()).toBe('Rondo');
  });
});

describe('navigation', () => {
  test.each([
    ['Previous entry', 'Rondo'],
    ['Next entry', 'Finishing'],
  ])('"%s" on the second entry shows %s', async (label, expectedTitle) => {
    await renderPresenter({entryIndex: 1});
    await pressControl(label);
    expect(getSlideTitle()).toBe(expectedTitle);
  });

  test('the first entry has no previous one', async () => {
    await renderPresenter();
    expect(screen.getByLabelText('Previous entry')).toBeDisabled();
  });

  test.each([
    ['Play again', 'Rondo'],
    ['Previous entry', 'Finishing'],
  ])('"%s" at the end shows %s', async (label, expectedTitle) => {
    await renderPresenter({entryIndex: 2});
    await pressControl('Next entry');
    await pressControl(label);
    expect(getSlideTitle()).toBe(expectedTitle);
  });

  test('the caption opens the full description', async () => {
    const description = 'Scan before you receive. '.repeat(39).trim();
    await renderPresenter({entries: [{...RONDO, description}]});
    await pressControl(/Rondo/);
    expect(
      within(screen.getByTestId('sheet')).getByText(description),
    ).toBeOnTheScreen();
  });

  test('reading the description pauses continuous play', async () => {
    await renderPresenter();
    await pressControl(/Rondo/);
    await waitForNextSlide();
    expect(getSlideTitle()).toBe('Rondo');
  });

  test('the outline jumps to an entry', async () => {
    await renderPresenter();
    await pressControl(/Rondo/);
    await pressControl(/Finishing/, 'radio');
    expect(getSlideTitle()).toBe('Finishing');
  });
});

describe('entries with nothing to animate', () => {
  const invalidFlow = buildFlow({
    id: 'rondo',
    actions: [
      createAction('pass', 'red-1', {targetId: 'red-2', ballId: 'ball'}),
    ],
  });

  test('an entry with no flow shows a card', async () => {
    await renderPresenter({entries: [WATER_BREAK]});
    expect(screen.getByTestId('entry-card')).toHaveTextContent(
      /Water break.*2 min/,
    );
  });

  test('an unreadable flow shows a card that says so', async () => {
    const services = createFakeServices();
    jest.spyOn(services.repositories.flows, 'findByIds').mockResolvedValue({
      items: [],
      unreadableItems: [{id: 'rondo', title: 'Rondo'}],
    });
    await renderPresenter({entries: [RONDO], services});
    expect(
      screen.getByText("The diagram for this entry can't be shown."),
    ).toBeOnTheScreen();
  });

  test('a flow with no actions shows its court', async () => {
    await renderPresenter({
      entries: [RONDO],
      flows: [buildFlow({id: 'rondo'})],
    });
    expect(screen.getByTestId('flow-player')).toBeOnTheScreen();
  });

  test('an invalid action is named', async () => {
    await renderPresenter({entries: [RONDO], flows: [invalidFlow]});
    expect(
      screen.getByText('Stops before action 1, which needs fixing'),
    ).toBeOnTheScreen();
  });

  test('an invalid first action does not stop continuous play', async () => {
    await renderPresenter({
      entries: [RONDO, WATER_BREAK],
      flows: [invalidFlow],
    });
    await waitForNextSlide();
    expect(getSlideTitle()).toBe('Water break');
  });
});

describe('keep-awake', () => {
  test('it is on while presenting', async () => {
    const services = createFakeServices();
    const setKeepAwake = jest.spyOn(services.device, 'setKeepAwake');
    await renderPresenter({services});
    expect(setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  test('it is off after leaving', async () => {
    const services = createFakeServices();
    const setKeepAwake = jest.spyOn(services.device, 'setKeepAwake');
    await renderPresenter({services});
    await pressControl('Stop presenting');
    expect(setKeepAwake).toHaveBeenLastCalledWith(false);
  });
});
