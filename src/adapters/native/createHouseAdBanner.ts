import type {AdBanner, AdBannerEvent} from 'src/services/AdBanner';
import {createEmitter} from 'src/services/createEmitter';

/** The house banner is bundled with the app, so every load succeeds at once. */
export function createHouseAdBanner(): AdBanner {
  const {emit, subscribe} = createEmitter<AdBannerEvent>();
  return {load: () => emit('loaded'), subscribe};
}
