import type {NavigationContainerRef} from '@react-navigation/native';
import type {RootRoutes} from 'src/navigation/routes';

/** Called once by the navigator. `_navigation` is null until the navigator is ready. */
export function useIncomingFiles(
  _navigation: NavigationContainerRef<RootRoutes> | null,
): void {}
