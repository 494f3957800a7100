import type {ReactElement} from 'react';
import {FormButtons} from 'src/components/FormButtons';
import {Sheet} from 'src/components/Sheet';
import {TextField} from 'src/components/TextField';
import {useTranslation} from 'src/i18n';
import {
  useSquadFormViewModel,
  type SquadFormProps,
} from './useSquadFormViewModel';

function SquadForm({...formProps}: SquadFormProps): ReactElement {
  const t = useTranslation();
  const viewModel = useSquadFormViewModel(formProps);
  const isDirty = viewModel.text !== '';

  return (
    <>
      <TextField
        label={t('team.squad.label')}
        placeholder={t('team.squad.placeholder')}
        value={viewModel.text}
        error={viewModel.error}
        multiline
        numberOfLines={6}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={viewModel.changeText}
      />
      <FormButtons
        isDirty={isDirty}

        submitLabel={t('team.squad.submit')}
        hasSaveError={viewModel.hasSaveError}
        onClose={formProps.onClose}
        onSubmit={viewModel.submitSquad}
      />
    </>
  );
}

export function SquadSheet({
  isOpen,
  ...formProps
}: SquadFormProps & {readonly isOpen: boolean}): ReactElement {
  const t = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={t('team.squad.title')}
      isContentDraggable={false}>
      <SquadForm {...formProps} />
    </Sheet>
  );
}
