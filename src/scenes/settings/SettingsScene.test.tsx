import {screen} from '@testing-library/react-native';
import type {Preferences} from 'src/services/PreferenceStorage';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {pressControl, renderScene} from 'test/jest/renderScene';
import {SettingsScene} from '.';
import {version} from '../../../package.json';

function renderSettings(preferences: Partial<Preferences> = {}) {
  return renderScene('Settings', SettingsScene, {
    services: createFakeServices(preferences),
  });
}

test.each([
  [/^Team/, 'Team'],
  [/^Custom formations/, 'Formations'],
  [/^Replay the tutorial/, 'Tutorial'],
  [/^Store/, 'Store'],
])('the row %s opens the route %s', async (rowName, expectedRoute) => {
  const {navigation} = await renderSettings();
  await pressControl(rowName);
  expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
});

test.each([
  [{}, 'Unlimited flows, or just no ads'],
  [{adsRemoved: true}, 'Ads removed'],
  [{unlimitedFlows: true}, 'Unlimited flows, no ads'],
])('the Store row describes %j as "%s"', async (preferences, expectedText) => {
  await renderSettings(preferences);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the version is the package's", async () => {
  await renderSettings();
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

describe('language', () => {
  test('follows the device by default', async () => {
    await renderSettings();
    expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(
      /Same as this device/,
    );
  });

  test('a choice is stored', async () => {
    const {services} = await renderSettings();
    await pressControl(/^English/, 'radio');
    expect(await services.preferenceStorage.load()).toMatchObject({
      languageTag: 'en',
    });
  });

  test('following the device clears the choice', async () => {
    const {services} = await renderSettings({languageTag: 'en'});
    await pressControl(/Same as this device/, 'radio');
    expect(await services.preferenceStorage.load()).toMatchObject({
      languageTag: null,
    });
  });

  test('a failed write is reported', async () => {
    const {services} = await renderSettings();
    jest
      .spyOn(services.preferenceStorage, 'save')
      .mockRejectedValue(new Error('disk full'));
    await pressControl(/^English/, 'radio');
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  });
});
