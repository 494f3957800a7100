import {useEffect, useState} from 'react';
import {useServices} from 'src/services/ServicesContext';

/** Requests a banner on mount. */
export function useIsAdLoaded(): boolean {
  const {adBanner} = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    const unsubscribe = adBanner.subscribe(event =>
      setIsLoaded(event === 'loaded'),
    );
    adBanner.load();
    return unsubscribe;
  }, [adBanner]);
  return isLoaded;
}
