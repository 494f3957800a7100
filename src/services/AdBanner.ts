import type {Unsubscribe} from './Unsubscribe';

export type AdBannerEvent = 'loaded' | 'failed';

export interface AdBanner {
  /** Requests a banner. The outcome arrives as an event, or never if the load is slow. */
  load(): void;
  subscribe(listener: (event: AdBannerEvent) => void): Unsubscribe;
}
