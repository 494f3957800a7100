import type {AdBanner, AdBannerEvent} from 'src/services/AdBanner';
import {createEmitter} from 'src/services/createEmitter';
import type {SwitchValue} from './switches';

export function createFakeAdBanner(
  getOutcome: () => SwitchValue<'ads'>,
): AdBanner {
  const {emit, subscribe} = createEmitter<AdBannerEvent>();
  return {
    load: () => emit(getOutcome() === 'loads' ? 'loaded' : 'failed'),
    subscribe,
  };
}
