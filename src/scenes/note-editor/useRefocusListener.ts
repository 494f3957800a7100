import {useEffect, useEffectEvent} from 'react';
import {useAppNavigation} from 'src/navigation/routes';

/** Calls `onRefocus` whenever the scene regains focus. */
export function useRefocusListener(onRefocus: () => void): void {
  const navigation = useAppNavigation();
  const handleFocus = useEffectEvent(onRefocus);
  useEffect(
    () => navigation.addListener('focus', () => handleFocus()),
    [navigation],
  );
}
