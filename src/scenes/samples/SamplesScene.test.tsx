import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {BackHandler, Dimensions, Platform} from 'react-native';
import {UNFILTERED_QUERY} from 'src/domain/library/query';
import {buildFlow} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {advanceTime, pressControl, renderScene} from 'test/jest/renderScene';
import {SamplesScene} from '.';

const PHONE_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
const TABLET_WINDOW = {width: 1024, height: 768, scale: 2, fontScale: 1};

function renderSamples(options = {}) {
  return renderScene('Samples', SamplesScene, {
    params: {kind: 'practice'},
    ...options,
  });
}

async function listStoredFlows({repositories}) {
  await advanceTime(1000);
  return (
    await repositories.flows.list(UNFILTERED_QUERY, {offset: 0, limit: 20})
  ).items;
}

function getPreview() {
  return within(screen.getByTestId('sample-preview'));
}

async function createKeepAwayFlow() {
  await pressControl(/4v2 keep-away/);
  await pressControl('Use this drill');
}

beforeEach(() => Dimensions.set({window: PHONE_WINDOW}));
afterEach(() => jest.restoreAllMocks());

describe('the list', () => {
  test('a card shows the aim and the number of players', async () => {
    await renderSamples();
    const card = within(
      screen.getByRole('button', {name: /Three-colour rondo/}),
    );
    expect(card.getByText(/React to the turnover/)).toBeOnTheScreen();
    expect(card.getByText('9 players')).toBeOnTheScreen();
  });

  test('opens on the tab that the route names', async () => {
    await renderSamples({params: {kind: 'tactics'}});
    expect(screen.getByRole('radio', {name: 'Playbook'})).toBeChecked();
  });

  test('the Playbook tab replaces the drills with the plays', async () => {
    await renderSamples();
    await pressControl('Playbook', 'radio');
    expect(screen.getByText('Corner volley')).toBeOnTheScreen();
    expect(screen.queryByText('Passing square')).toBeNull();
  });
});

describe('the preview on a phone', () => {
  test('plays as soon as a card is tapped', async () => {
    await renderSamples();
    await pressControl(/4v2 keep-away/);
    expect(getPreview().getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
  });

  test('hides the list from screen readers', async () => {
    await renderSamples();
    await pressControl(/4v2 keep-away/);
    expect(screen.queryByText('Passing square')).toBeNull();
  });

  test('stores no flow', async () => {
    const {services} = await renderSamples();
    await pressControl(/4v2 keep-away/);
    expect(await listStoredFlows(services)).toEqual([]);
  });

  test('Next goes from the last sample to the first', async () => {
    await renderSamples();
    await pressControl(/Four-goal game/);
    await pressControl('Next drill');
    expect(getPreview().getByText('Passing square')).toBeOnTheScreen();
  });

  test('Back returns to the list', async () => {
    await renderSamples();
    await pressControl(/4v2 keep-away/);
    await pressControl('Back');
    expect(screen.getByText('Passing square')).toBeOnTheScreen();
  });

  test("Android's back button returns to the list", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderSamples();
    await pressControl(/4v2 keep-away/);
    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => handleBackPress());
    expect(screen.getByText('Passing square')).toBeOnTheScreen();
  });
});

describe('the preview on a tablet', () => {
  beforeEach(() => Dimensions.set({window: TABLET_WINDOW}));

  test('starts with the first sample', async () => {
    await renderSamples();
    expect(getPreview().getByText('Passing square')).toBeOnTheScreen();
  });

  test('is replaced when another card is tapped', async () => {
    await renderSamples();
    await pressControl(/4v2 keep-away/);
    expect(getPreview().getByText('4v2 keep-away')).toBeOnTheScreen();
  });

  test('Back leaves the gallery', async () => {
    const {navigation} = await renderSamples();
    await pressControl(/4v2 keep-away/);
    await pressControl('Back');
    expect(navigation.getCurrentRoute().name).toBe('Home');
  });
});

describe('using a sample', () => {
  test('opens the new flow on a Board directly above Home', async () => {
    const {services, navigation} = await renderSamples();
    const [homeRoute] = navigation.getRootState().routes;
    await createKeepAwayFlow();
    const [flow] = await listStoredFlows(services);
    expect(navigation.getRootState().routes).toMatchObject([
      {key: homeRoute.key},
      {name: 'Board', params: {flowId: flow.id}},
    ]);
  });

  test('stores the flow in the folder that the route names', async () => {
    const {services} = await renderSamples({
      params: {kind: 'practice', folderId: 'warm-ups'},
      library: {folders: [{id: 'warm-ups', name: 'Warm-ups', kind: 'flow'}]},
    });
    await createKeepAwayFlow();
    expect(await listStoredFlows(services)).toMatchObject([
      {title: '4v2 keep-away', folderId: 'warm-ups'},
    ]);
  });

  test('a double tap creates one flow', async () => {
    const {services} = await renderSamples();
    await pressControl(/4v2 keep-away/);
    const button = screen.getByRole('button', {name: 'Use this drill'});
    fireEvent.press(button);
    fireEvent.press(button);
    expect(await listStoredFlows(services)).toHaveLength(1);
  });

  test('at the flow cap, the upgrade sheet opens instead', async () => {
    const flows = Array.from({length: 10}, () => buildFlow());
    const {services} = await renderSamples({library: {flows}});
    await createKeepAwayFlow();
    expect(screen.getByText('Your playbook is full')).toBeOnTheScreen();
    expect(await listStoredFlows(services)).toHaveLength(10);
  });

  test('a storage failure is reported', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.flows, 'countOwn')
      .mockRejectedValue(new Error('disk I/O error'));
    await renderSamples({services});
    await createKeepAwayFlow();
    expect(
      screen.getByText("Couldn't save. Please try again."),
    ).toBeOnTheScreen();
  });
});
