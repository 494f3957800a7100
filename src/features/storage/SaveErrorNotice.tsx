import type {ReactElement} from 'react';
import {Notice} from 'src/components/Notice';
import {useTranslation} from 'src/i18n';
import {useSaveStatus} from './useSaveStatus';

export function SaveErrorNotice(): ReactElement | null {
  const t = useTranslation();
  const {hasSaveError, retrySave} = useSaveStatus();
  return hasSaveError ? (
    <Notice
      message={t('common.unsavedChanges')}
      actionLabel={t('common.retry')}
      onAction={retrySave}
    />
  ) : null;
}
