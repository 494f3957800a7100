import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {Button} from 'src/components/Button';
import {ListRow} from 'src/components/ListRow';
import {Notice} from 'src/components/Notice';
import {Sheet} from 'src/components/Sheet';
import {Text} from 'src/components/Text';
import {BYTES_PER_MEGABYTE, MAX_BACKUP_FILE_BYTES} from 'src/domain/limits';
import {formatItemTitles} from 'src/features/backup/formatItemTitles';
import {useBackup} from 'src/features/backup/useBackup';
import {useFilePicker} from 'src/features/import/useFilePicker';
import {useTranslation} from 'src/i18n';
import {colors} from 'src/theme';

/** The rows that back up the library, restore it and open a received file. */
export function BackupSection(): ReactElement {
  const t = useTranslation();
  const pickFile = useFilePicker();
  const {state, backUpLibrary, backUpReadableItems, resetState} = useBackup();
  const isPending = state.status === 'pending';
  const unreadableItems =
    state.status === 'confirming' ? state.unreadableItems : [];
  return (
    <>
      <ListRow
        icon="archive-arrow-up-outline"
        title={t('backup.backUp.title')}
        subtitle={t(
          isPending ? 'backup.backUp.pending' : 'backup.backUp.subtitle',
        )}
        hasChevron={!isPending}
        trailing={isPending && <ActivityIndicator color={colors.gold} />}
        onPress={backUpLibrary}
      />
      {state.status === 'failed' && (
        <Notice
          message={t('backup.failed')}
          actionLabel={t('common.retry')}
          onAction={backUpLibrary}
        />
      )}
      {state.status === 'tooLarge' && (
        <Notice
          message={t('backup.tooLarge', {
            megabytes: MAX_BACKUP_FILE_BYTES / BYTES_PER_MEGABYTE,
          })}
          actionLabel={t('common.close')}
          onAction={resetState}
        />
      )}
      <ListRow
        icon="backup-restore"
        title={t('backup.restore.title')}
        subtitle={t('backup.restore.subtitle')}
        hasChevron
        isDisabled={isPending}
        onPress={pickFile}
      />
      <ListRow
        icon="file-import-outline"
        title={t('backup.openFile.title')}
        subtitle={t('backup.openFile.subtitle')}
        hasChevron
        isDisabled={isPending}
        onPress={pickFile}
      />
      <Sheet
        isOpen={state.status === 'confirming'}
        onClose={resetState}
        title={t('backup.unreadable.title', {count: unreadableItems.length})}>
        <Text>{formatItemTitles(t, unreadableItems)}</Text>
        <Text color="textSecondary">
          {t('backup.unreadable.message', {count: unreadableItems.length})}
        </Text>
        <Button
          label={t('backup.unreadable.confirm')}
          onPress={backUpReadableItems}
        />
        <Button
          variant="plain"
          label={t('common.cancel')}
          onPress={resetState}
        />
      </Sheet>
    </>
  );
}
