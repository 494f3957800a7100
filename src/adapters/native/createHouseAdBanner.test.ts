import {createHouseAdBanner} from './createHouseAdBanner';

test('reports "loaded" for a load', () => {
  const banner = createHouseAdBanner();
  const listener = jest.fn();
  banner.subscribe(listener);
  banner.load();
  expect(listener.mock.calls).toEqual([['loaded']]);
});
