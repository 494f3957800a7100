import {AppState, type AppStateStatus} from 'react-native';
import {createFakeBilling} from 'dev/stand-ins/createFakeBilling';
import {selectPreferences} from 'src/data/redux/preferences/preferencesSlice';
import {grantProducts} from 'src/data/redux/purchases/ownershipThunks';
import {
  createFakeServices,
  type FakeServices,
} from 'test/fakes/createFakeServices';
import {advanceTime, renderScene} from 'test/jest/renderScene';
import {useOwnershipSync} from './useOwnershipSync';

function SyncScene() {
  useOwnershipSync();
  return null;
}

async function renderSync(services: FakeServices) {
  const {store} = await renderScene('Home', SyncScene, {services});
  return {
    store,
    isUnlimited: () => selectPreferences(store.getState()).unlimitedFlows,
  };
}

async function emitAppState(status: AppStateStatus) {
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.forEach(([, listener]) => listener(status));
  await advanceTime();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('a purchase from another device is stored at launch', async () => {
  const services = createFakeServices();
  await services.billing.purchase('unlimited_flows');
  await renderSync(services);
  expect(await services.preferenceStorage.load()).toMatchObject({
    unlimitedFlows: true,
    adsRemoved: true,
  });
});

test('a purchase from another device applies on foregrounding', async () => {
  const services = createFakeServices();
  const {isUnlimited} = await renderSync(services);
  await services.billing.purchase('unlimited_flows');
  await emitAppState('active');
  expect(isUnlimited()).toBe(true);
});

test('an approved pending purchase applies on the billing event', async () => {
  const getOutcome = jest.fn().mockReturnValue('pending');
  const billing = createFakeBilling(getOutcome);
  await billing.purchase('unlimited_flows');
  const {isUnlimited} = await renderSync({...createFakeServices(), billing});
  getOutcome.mockReturnValue('succeeds');
  billing.notifyOutcomeChanged();
  await advanceTime();
  expect(isUnlimited()).toBe(true);
});

test('an owned product stays unlocked', async () => {
  const {isUnlimited} = await renderSync(
    createFakeServices({unlimitedFlows: true}),
  );
  expect(isUnlimited()).toBe(true);
});

test('a failed query keeps the entitlement', async () => {
  const {isUnlimited} = await renderSync({
    ...createFakeServices({unlimitedFlows: true}),
    billing: createFakeBilling(() => 'no network'),
  });
  expect(isUnlimited()).toBe(true);
});

test('a refund removes the entitlement', async () => {
  const {isUnlimited} = await renderSync({
    ...createFakeServices({unlimitedFlows: true}),
    billing: createFakeBilling(() => 'refunded'),
  });
  expect(isUnlimited()).toBe(false);
});

test('a query that started before a purchase does not undo it', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.billing, 'getOwnedIds')
    .mockReturnValue(
      new Promise(resolve => setTimeout(() => resolve([]), 5000)),
    );
  const {store, isUnlimited} = await renderSync(services);
  await store.dispatch(grantProducts(['unlimited_flows']));
  await advanceTime(5000);
  expect(isUnlimited()).toBe(true);
});

test('unchanged ownership writes nothing', async () => {
  const services = createFakeServices({adsRemoved: true});
  const saveSpy = jest.spyOn(services.preferenceStorage, 'save');
  await renderSync(services);
  expect(saveSpy).not.toHaveBeenCalled();
});
