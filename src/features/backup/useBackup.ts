import {useRef, useState} from 'react';
import {useToast} from 'src/components/Toast';
import {useAppDispatch} from 'src/data/redux/hooks';
import {
  shareBackup,
  takeLibrarySnapshot,
} from 'src/data/redux/transfer/backupThunks';
import {isLibraryEmpty} from 'src/domain/backup/library';
import {useTranslation} from 'src/i18n';
import type {UnreadableItem} from 'src/repositories';

type BackupState =
  | {readonly status: 'idle' | 'pending' | 'tooLarge' | 'failed'}
  | {
      readonly status: 'confirming';
      readonly unreadableItems: readonly UnreadableItem[];
    };

interface Backup {
  readonly state: BackupState;
  /** Stops at "confirming" if the library has unreadable items. */
  backUpLibrary(): void;
  backUpReadableItems(): void;
  resetState(): void;
}

type UnreadablePolicy = 'confirm' | 'skip';

const IDLE_STATE: BackupState = {status: 'idle'};

export function useBackup(): Backup {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [state, setState] = useState(IDLE_STATE);
  const isPendingRef = useRef(false);

  async function runBackup(
    unreadablePolicy: UnreadablePolicy,
  ): Promise<BackupState> {
    const {library, unreadableItems} = await dispatch(takeLibrarySnapshot());
    if (unreadableItems.length > 0 && unreadablePolicy === 'confirm') {
      return {status: 'confirming', unreadableItems};
    }
    if (isLibraryEmpty(library)) {
      showToast(t('backup.emptyLibrary'));
      return IDLE_STATE;
    }
    const result = await dispatch(shareBackup(library));
    return result === 'tooLarge' ? {status: 'tooLarge'} : IDLE_STATE;
  }

  async function startBackup(
    unreadablePolicy: UnreadablePolicy,
  ): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setState({status: 'pending'});
    try {
      setState(await runBackup(unreadablePolicy));
    } catch {
      setState({status: 'failed'});
    } finally {
      isPendingRef.current = false;
    }
  }

  return {
    state,
    backUpLibrary: () => startBackup('confirm'),
    backUpReadableItems: () => startBackup('skip'),
    resetState: () => setState(IDLE_STATE),
  };
}
