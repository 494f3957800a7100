import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useToast} from 'src/components/Toast';
import {createId} from 'src/domain/createId';
import type {LibraryItemKind} from 'src/domain/library/types';
import {useAppNavigation, type AppNavigation} from 'src/navigation/routes';

type SubmissionStatus = 'idle' | 'pending' | 'failed' | 'succeeded';

export interface Submission {
  /** Stays true after a success, while the scene animates out. */
  readonly isBusy: boolean;
  readonly hasFailed: boolean;
  submitWrite(): void;
}

/** Returns to Home, unless that would discard the tutorial or another file that awaits a decision. */
function leaveScene(navigation: AppNavigation, kind: LibraryItemKind): void {
  const coveredRoutes = navigation.getState().routes.slice(0, -1);
  if (
    coveredRoutes.some(({name}) => name === 'Tutorial' || name === 'Import')
  ) {
    navigation.goBack();
  } else {
    navigation.popTo('Home', {kind, revealId: createId()});
  }
}

/** Runs `write` until it succeeds once, then shows `successMessage` and leaves for Home's tab of `kind`. */
export function useSubmission(
  write: () => Promise<void>,
  successMessage: string,
  kind: LibraryItemKind,
): Submission {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const [status, setStatus] = useState<SubmissionStatus>('idle');
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);

  // Another file can cover the scene during the write, so leaving waits for focus.
  useEffect(() => {
    if (status === 'succeeded' && isFocused) {
      leaveScene(navigation, kind);
    }
  }, [status, isFocused, navigation, kind]);

  async function submitWrite(): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setStatus('pending');
    try {
      await write();
      showToast(successMessage);
      setStatus('succeeded');
    } catch {
      isLockedRef.current = false;
      setStatus('failed');
    }
  }

  return {
    isBusy: status === 'pending' || status === 'succeeded',
    hasFailed: status === 'failed',
    submitWrite,
  };
}
