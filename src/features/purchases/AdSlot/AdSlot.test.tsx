import {screen} from '@testing-library/react-native';
import {createFakeAdBanner} from 'dev/stand-ins/createFakeAdBanner';
import {Screen} from 'src/components/Screen';
import {AdSlot} from 'src/features/purchases/AdSlot';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {pressControl, renderScene} from 'test/jest/renderScene';

function AdScene() {
  return (
    <Screen>
      <AdSlot />
    </Screen>
  );
}

function renderAdSlot(services = createFakeServices()) {
  return renderScene('Home', AdScene, {services});
}

test('a free user sees the banner', async () => {
  await renderAdSlot();
  expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
});

test('a failed load leaves the space empty', async () => {
  await renderAdSlot({
    ...createFakeServices(),
    adBanner: createFakeAdBanner(() => 'fails'),
  });
  expect(screen.getByTestId('ad-slot')).toBeEmptyElement();
});

test('a slow load leaves the space empty', async () => {
  const services = createFakeServices();
  jest.spyOn(services.adBanner, 'load').mockImplementation(() => {});
  await renderAdSlot(services);
  expect(screen.getByTestId('ad-slot')).toBeEmptyElement();
});

test.each(['adsRemoved', 'unlimitedFlows'])(
  '%s removes the space',
  async flag => {
    await renderAdSlot(createFakeServices({[flag]: true}));
    expect(screen.queryByTestId('ad-slot')).toBeNull();
  },
);

test('no banner is requested once ads are removed', async () => {
  const services = createFakeServices({adsRemoved: true});
  const loadSpy = jest.spyOn(services.adBanner, 'load');
  await renderAdSlot(services);
  expect(loadSpy).not.toHaveBeenCalled();
});

test('the banner opens the upgrade sheet with its own reason', async () => {
  await renderAdSlot();
  await pressControl(/Room for every play/);
  expect(screen.getByText('Coach without ads')).toBeOnTheScreen();
});
