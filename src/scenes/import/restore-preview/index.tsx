import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Button} from 'src/components/Button';
import {Card} from 'src/components/Card';
import {ErrorState} from 'src/components/ErrorState';
import {Header} from 'src/components/Header';
import {Icon} from 'src/components/Icon';
import {LoadingState} from 'src/components/LoadingState';
import {Screen} from 'src/components/Screen';
import {Text} from 'src/components/Text';
import {isLibraryEmpty} from 'src/domain/backup/library';
import type {BackupFile} from 'src/domain/schema/fileSchema';
import {useLocalization} from 'src/i18n';
import {SubmitButton} from 'src/scenes/import/SubmitButton';
import {BackupContents} from './BackupContents';
import {PlanStatusLines} from './PlanStatusLines';
import {styles} from './styles';
import {useRestorePreviewViewModel} from './useRestorePreviewViewModel';

interface Props {
  readonly backup: BackupFile;
  readonly onBack: () => void;
}

/** Shows what restoring `backup` changes before anything is written. */
export function RestorePreview({backup, onBack}: Props): ReactElement {
  const {translate: t, dateLocale} = useLocalization();
  const {plan, submission} = useRestorePreviewViewModel(backup);
  return (
    <Screen isNarrow>
      <Header title={t('backup.preview.title')} onBack={onBack} />
      {plan.status === 'loading' && <LoadingState />}
      {plan.status === 'error' && <ErrorState onRetry={plan.retry} />}
      {plan.status === 'ready' && (
        <>
          <ScrollView contentContainerStyle={styles.cards}>
            <Card style={styles.summary}>
              <View style={styles.row}>
                <View style={styles.summaryIcon}>
                  <Icon name="backup-restore" size={28} color="gold" />
                </View>
                <View style={styles.texts}>
                  <Text variant="heading">{t('backup.preview.heading')}</Text>
                  <Text variant="bodySmall" color="textSecondary">
                    {format(
                      backup.createdAt,
                      `${t('common.datePatterns.full')} · p`,
                      {locale: dateLocale},
                    )}
                  </Text>
                </View>
              </View>
              <PlanStatusLines plan={plan.value} />
            </Card>
            <BackupContents backup={backup} plan={plan.value} />
          </ScrollView>
          {isLibraryEmpty(plan.value.changes) ? (
            <Button
              variant="secondary"
              label={t('common.done')}
              onPress={onBack}
            />
          ) : (
            <SubmitButton
              submission={submission}
              icon="backup-restore"
              label={t('backup.preview.restore')}
              failureMessage={t('backup.preview.writeFailed')}
            />
          )}
        </>
      )}
    </Screen>
  );
}
