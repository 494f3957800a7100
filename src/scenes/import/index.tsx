import type {ReactElement} from 'react';
import {Button} from 'src/components/Button';
import {EmptyState} from 'src/components/EmptyState';
import {Header} from 'src/components/Header';
import {LoadingState} from 'src/components/LoadingState';
import {Screen} from 'src/components/Screen';
import {useTranslation} from 'src/i18n';
import type {SceneProps} from 'src/navigation/routes';
import {RestorePreview} from './restore-preview';
import {SharePreview} from './share-preview';
import {useImportViewModel} from './useImportViewModel';

export function ImportScene({
  route,
  navigation,
}: SceneProps<'Import'>): ReactElement {
  const t = useTranslation();
  const {result, pickFile} = useImportViewModel(route.params.file);
  if (result?.isValid) {
    return result.file.format === 'paralela.backup' ? (
      <RestorePreview backup={result.file} onBack={navigation.goBack} />
    ) : (
      <SharePreview file={result.file} onBack={navigation.goBack} />
    );
  }
  return (
    <Screen>
      <Header title={t('importing.title')} onBack={navigation.goBack} />
      {result ? (
        <EmptyState
          icon="file-alert-outline"
          title={t('importing.cannotOpen')}
          message={t(`importing.causes.${result.cause}`)}>
          <Button
            icon="folder-open-outline"
            label={t('importing.chooseAnother')}
            onPress={pickFile}
          />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
