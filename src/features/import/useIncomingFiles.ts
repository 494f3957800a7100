import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import type {RootRoutes} from 'src/navigation/routes';
import type {IncomingFile, IncomingFiles} from 'src/services/IncomingFiles';
import {useServices} from 'src/services/ServicesContext';

type RootNavigation = NavigationContainerRef<RootRoutes>;

async function showPendingFiles(
  incomingFiles: IncomingFiles,
  navigation: RootNavigation,
): Promise<void> {
  const files = await incomingFiles
    .takePendingFiles()
    .catch((): IncomingFile[] => [{status: 'unreadable'}]);
  // The last route pushed is the one on top, so the reverse order shows the first file first.
  for (const file of files.reverse()) {
    Keyboard.dismiss();
    navigation.dispatch(StackActions.push('Import', {file}));
  }
}

/**
 * Pushes an Import scene for each file that another app sends. Called once by the navigator.
 * `navigation` is null until the navigator is ready; until then the files stay in the queue.
 */
export function useIncomingFiles(navigation: RootNavigation | null): void {
  const {incomingFiles} = useServices();

  useEffect(() => {
    if (!navigation) {
      return undefined;
    }
    const unsubscribe = incomingFiles.subscribe(() =>
      showPendingFiles(incomingFiles, navigation),
    );
    showPendingFiles(incomingFiles, navigation);
    return unsubscribe;
  }, [incomingFiles, navigation]);
}
