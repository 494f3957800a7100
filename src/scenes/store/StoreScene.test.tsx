import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeBilling} from 'dev/stand-ins/createFakeBilling';
import type {SwitchValue} from 'dev/stand-ins/switches';
import type {Preferences} from 'src/services/PreferenceStorage';
import {buildFlow} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {advanceTime, pressControl, renderScene} from 'test/jest/renderScene';
import {StoreScene} from '.';

const UNLOCK = 'Unlock for $5.99';
const REMOVE_ADS = 'Remove ads for $1.99';
const RESTORE = 'Restore purchases';
const NETWORK_MESSAGE = "Can't reach the store. Check your connection.";

async function renderStore(
  outcome: SwitchValue<'billing'> = 'succeeds',
  preferences: Partial<Preferences> = {},
) {
  const getOutcome = jest.fn(() => outcome);
  const services = {
    ...createFakeServices(preferences),
    billing: createFakeBilling(getOutcome),
  };
  await renderScene('Store', StoreScene, {services});
  return {
    ...services,
    setOutcome: (nextOutcome: SwitchValue<'billing'>) =>
      getOutcome.mockReturnValue(nextOutcome),
  };
}

describe('opening', () => {
  test('the buttons are busy while the prices load', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.billing, 'getProducts')
      .mockReturnValue(new Promise(() => {}));
    await renderScene('Store', StoreScene, {services});
    expect(
      screen.getAllByRole('button', {busy: true, disabled: true}),
    ).toHaveLength(2);
  });

  test('the prices load on retry after a network failure', async () => {
    const {setOutcome} = await renderStore('no network');
    setOutcome('succeeds');
    await pressControl('Try again');
    expect(screen.getByRole('button', {name: UNLOCK})).toBeEnabled();
  });

  test('an unavailable store is reported', async () => {
    await renderStore('unavailable');
    expect(screen.getByText(/Purchases aren't available/)).toBeOnTheScreen();
  });

  test('a store that lists no products is reported as unavailable', async () => {
    const services = createFakeServices();
    jest.spyOn(services.billing, 'getProducts').mockResolvedValue([]);
    await renderScene('Store', StoreScene, {services});
    expect(screen.getByText(/Purchases aren't available/)).toBeOnTheScreen();
  });

  test('unlimited flows marks both products as owned', async () => {
    await renderStore('succeeds', {unlimitedFlows: true});
    expect(screen.getAllByText('Owned')).toHaveLength(2);
  });

  test('a user who owns everything sees no network error', async () => {
    await renderStore('no network', {unlimitedFlows: true});
    expect(screen.queryByText(NETWORK_MESSAGE)).toBeNull();
  });

  test('the used slots exclude received flows', async () => {
    await renderScene('Store', StoreScene, {
      library: {flows: [buildFlow(), buildFlow({received: true})]},
    });
    expect(screen.getByText('1 of 10 free flows used')).toBeOnTheScreen();
  });
});

describe('purchasing', () => {
  test('unlimited flows stores both flags', async () => {
    const {preferenceStorage} = await renderStore();
    await pressControl(UNLOCK);
    expect(await preferenceStorage.load()).toMatchObject({
      unlimitedFlows: true,
      adsRemoved: true,
    });
  });

  test('remove ads stores only its flag', async () => {
    const {preferenceStorage} = await renderStore();
    await pressControl(REMOVE_ADS);
    expect(await preferenceStorage.load()).toMatchObject({
      unlimitedFlows: false,
      adsRemoved: true,
    });
  });

  describe.each([
    ['cancelled', /Purchase cancelled/],
    ['pending', 'Waiting for approval'],
    ['no network', NETWORK_MESSAGE],
    ['unavailable', /Purchases aren't available/],
  ] as const)('the outcome "%s"', (outcome, expectedMessage) => {
    test('is explained', async () => {
      const {setOutcome} = await renderStore();
      setOutcome(outcome);
      await pressControl(UNLOCK);
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test('grants nothing', async () => {
      const {setOutcome, preferenceStorage} = await renderStore();
      setOutcome(outcome);
      await pressControl(UNLOCK);
      expect(await preferenceStorage.load()).toMatchObject({
        unlimitedFlows: false,
        adsRemoved: false,
      });
    });
  });

  test('retry repeats the purchase that failed', async () => {
    const {setOutcome, billing} = await renderStore();
    setOutcome('no network');
    await pressControl(REMOVE_ADS);
    setOutcome('succeeds');
    await pressControl('Try again');
    expect(await billing.getOwnedIds()).toEqual(['remove_ads']);
  });

  test('a double tap buys once', async () => {
    const {billing} = await renderStore();
    const purchaseSpy = jest.spyOn(billing, 'purchase');
    const button = screen.getByRole('button', {name: UNLOCK});
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  test('the other product is disabled during a purchase', async () => {
    const {billing} = await renderStore();
    jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => {}));
    await pressControl(UNLOCK);
    expect(screen.getByRole('button', {name: REMOVE_ADS})).toBeDisabled();
  });

  test('a failed flag write still unlocks the product', async () => {
    const {preferenceStorage} = await renderStore();
    jest
      .spyOn(preferenceStorage, 'save')
      .mockRejectedValue(new Error('disk full'));
    await pressControl(UNLOCK);
    expect(screen.getByText('Everything is unlocked')).toBeOnTheScreen();
  });

  test('a failed flag write is retried without the store', async () => {
    const {preferenceStorage, setOutcome} = await renderStore();
    jest
      .spyOn(preferenceStorage, 'save')
      .mockRejectedValueOnce(new Error('disk full'));
    await pressControl(UNLOCK);
    setOutcome('no network');
    await pressControl('Try again');
    expect(await preferenceStorage.load()).toMatchObject({
      unlimitedFlows: true,
    });
  });
});

describe('restoring', () => {
  test('stores the flags of the owned products', async () => {
    const {billing, preferenceStorage} = await renderStore();
    await billing.purchase('remove_ads');
    await pressControl(RESTORE);
    expect(await preferenceStorage.load()).toMatchObject({
      unlimitedFlows: false,
      adsRemoved: true,
    });
  });

  test('says when there is nothing to restore', async () => {
    await renderStore();
    await pressControl(RESTORE);
    expect(screen.getByText(/no purchases to restore/)).toBeOnTheScreen();
  });

  test('keeps the entitlement when it fails', async () => {
    const {preferenceStorage} = await renderStore('no network', {
      unlimitedFlows: true,
    });
    await pressControl(RESTORE);
    expect(screen.getByText(NETWORK_MESSAGE)).toBeOnTheScreen();
    expect(await preferenceStorage.load()).toMatchObject({
      unlimitedFlows: true,
    });
  });
});
