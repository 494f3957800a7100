import {act, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {fireCourtTap} from 'test/jest/boardDriver';
import {advanceTime, layOutViews, pressControl} from 'test/jest/renderScene';
import {App} from './App';

async function renderApp(services) {
  render(<App services={services} />);
  await advanceTime();
}

test('a database that does not open shows an error, and opens on retry', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.repositories, 'open')
    .mockRejectedValueOnce(new Error('database is locked'));
  await renderApp(services);
  expect(screen.getByText("Can't open your library")).toBeOnTheScreen();
  await pressControl('Try again');
  await advanceTime();
  expect(screen.getByText('No flows yet')).toBeOnTheScreen();
});

test('the first launch opens the tutorial', async () => {
  await renderApp(createFakeServices({tutorialDone: false}));
  expect(screen.getByText('Your first play')).toBeOnTheScreen();
});

test('going to the background writes an unsaved flow', async () => {
  const services = createFakeServices({tutorialDone: false});
  jest
    .spyOn(services.repositories, 'saveBatch')
    .mockRejectedValueOnce(new Error('disk full'));
  AppState.addEventListener.mockClear();
  await renderApp(services);
  await layOutViews();
  await fireCourtTap([17.5, 15]);
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background'),
    ),
  );
  await advanceTime();
  expect(await services.repositories.flows.countOwn([])).toBe(1);
});
