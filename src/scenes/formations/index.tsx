import type {ReactElement} from 'react';
import {Dialog} from 'src/components/Dialog';
import {Header} from 'src/components/Header';
import {PromptSheet} from 'src/components/PromptSheet';
import {Screen} from 'src/components/Screen';
import {MAX_NAME_LENGTH} from 'src/domain/limits';
import {useTranslation} from 'src/i18n';
import type {SceneProps} from 'src/navigation/routes';
import {FormationList} from './FormationList';
import {useFormationsViewModel} from './useFormationsViewModel';

export function FormationsScene({
  navigation,
  route,
}: SceneProps<'Formations'>): ReactElement {
  const t = useTranslation();
  const viewModel = useFormationsViewModel(route.params?.flowId);
  const {deletion} = viewModel;
  return (
    <Screen isNarrow>
      <Header title={t('team.formations.title')} onBack={navigation.goBack} />
      <FormationList viewModel={viewModel} />
      <PromptSheet
        isOpen={viewModel.isNaming}
        title={t('team.formations.saveTitle')}
        label={t('common.name')}
        maxLength={MAX_NAME_LENGTH}
        validate={viewModel.validateName}
        onSubmit={viewModel.savePositions}
        onClose={() => viewModel.setIsNaming(false)}
      />
      {deletion.target && (
        <Dialog
          title={t('team.formations.deleteTitle', {name: deletion.target.name})}
          message={t('team.formations.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deletion.confirmDeletion}
          onCancel={deletion.cancelDeletion}
        />
      )}
    </Screen>
  );
}
