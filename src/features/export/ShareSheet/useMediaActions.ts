import {useCallback, useRef, useState} from 'react';
import {useToast} from 'src/components/Toast';
import type {ExportedMedia} from 'src/features/export/types';
import {useAsyncLoad} from 'src/features/storage/useAsyncLoad';
import {useTranslation} from 'src/i18n';
import {useServices} from 'src/services/ServicesContext';

export type SaveStatus = 'unsaved' | 'saving' | 'saved' | 'denied';

interface MediaActions {
  readonly saveStatus: SaveStatus;
  shareMedia(): Promise<void>;
  saveMedia(): Promise<void>;
}

export function useMediaActions({format, paths}: ExportedMedia): MediaActions {
  const t = useTranslation();
  const showToast = useToast();
  const {fileSharing, photoLibrary} = useServices();
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('unsaved');
  // A retry skips the pages that are already in the photo library.
  const savedCountRef = useRef(0);
  const {value: isPermissionDenied} = useAsyncLoad(
    useCallback(() => photoLibrary.isPermissionDenied(), [photoLibrary]),
  );
  const isVideo = format === 'video';

  async function shareMedia(): Promise<void> {
    try {
      await fileSharing.shareFiles(paths, isVideo ? 'video/mp4' : 'image/png');
    } catch {
      showToast(t('sharing.errors.shareFailed'));
    }
  }

  async function saveRemainingFiles(): Promise<SaveStatus> {
    for (const path of paths.slice(savedCountRef.current)) {
      const result = await photoLibrary.saveFile(
        path,
        isVideo ? 'video' : 'image',
      );
      if (result === 'denied') {
        return 'denied';
      }
      savedCountRef.current += 1;
    }
    return 'saved';
  }

  async function saveMedia(): Promise<void> {
    setSaveStatus('saving');
    try {
      setSaveStatus(await saveRemainingFiles());
    } catch {
      setSaveStatus('unsaved');
      showToast(t('sharing.errors.saveFailed'));
    }
  }

  return {
    saveStatus: isPermissionDenied ? 'denied' : saveStatus,
    shareMedia,
    saveMedia,
  };
}
