import {useEffect, useState, type ReactElement} from 'react';
import {Sheet} from 'src/components/Sheet';
import {TextField} from 'src/components/TextField';
import {useTranslation} from 'src/i18n';
import {FormButtons} from 'src/scenes/team/FormButtons';
import {
  useSquadFormViewModel,
  type SquadFormProps,
} from './useSquadFormViewModel';

function SquadForm({
  onDirtyChange,
  ...formProps
}: SquadFormProps & {
  readonly onDirtyChange: (isDirty: boolean) => void;
}): ReactElement {
  const t = useTranslation();
  const viewModel = useSquadFormViewModel(formProps);
  const isDirty = viewModel.text !== '';

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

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
        closeLabel={t('common.cancel')}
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
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={t('team.squad.title')}
      isContentDraggable={false}
      isDismissible={!isDirty}>
      <SquadForm {...formProps} onDirtyChange={setIsDirty} />
    </Sheet>
  );
}
