import {useRoute} from '@react-navigation/native';
import {useRef} from 'react';
import {useToast} from 'src/components/Toast';
import {useTranslation} from 'src/i18n';
import {useAppNavigation} from 'src/navigation/routes';
import type {IncomingFile} from 'src/services/IncomingFiles';
import {useServices} from 'src/services/ServicesContext';

/** Returns a function that opens the system file picker and shows the picked file in Import. */
export function useFilePicker(): () => void {
  const t = useTranslation();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const route = useRoute();
  const {incomingFiles} = useServices();
  const isPendingRef = useRef(false);

  function showFile(file: IncomingFile): void {
    if (route.name === 'Import') {
      navigation.replace('Import', {file});
    } else {
      navigation.push('Import', {file});
    }
  }

  async function pickFile(): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      const file = await incomingFiles.pickFile();
      if (file) {
        showFile(file);
      }
    } catch {
      showToast(t('importing.pickerFailed'));
    } finally {
      isPendingRef.current = false;
    }
  }

  return pickFile;
}
