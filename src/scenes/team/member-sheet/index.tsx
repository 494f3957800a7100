import type {ReactElement} from 'react';
import {View} from 'react-native';
import {FormButtons} from 'src/components/FormButtons';
import {Sheet} from 'src/components/Sheet';
import {Text} from 'src/components/Text';
import {TextField} from 'src/components/TextField';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';
import {
  useMemberFormViewModel,
  type MemberFormProps,
} from './useMemberFormViewModel';

function MemberForm({...formProps}: MemberFormProps): ReactElement {
  const t = useTranslation();
  const viewModel = useMemberFormViewModel(formProps);
  const {isDirty, addedMessage} = viewModel;
  const isAdding = formProps.member === null;

  return (
    <>
      {isAdding && (
        <Text
          variant="bodySmall"
          color={addedMessage ? 'gold' : 'textSecondary'}>
          {addedMessage ?? t('team.addHint')}
        </Text>
      )}
      <View style={styles.fields}>
        <TextField
          {...viewModel.numberField}
          label={t('team.number')}
          selectTextOnFocus={!isAdding}
          inputMode="numeric"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={viewModel.focusName}
          style={styles.number}
        />
        <TextField
          {...viewModel.nameField}
          label={t('common.name')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={viewModel.submitMember}
          style={styles.name}
        />
      </View>
      <FormButtons
        isDirty={isDirty}
        closeLabel={t(
          addedMessage && !isDirty ? 'common.done' : 'common.cancel',
        )}
        submitLabel={t(isAdding ? 'team.add' : 'common.save')}
        hasSaveError={viewModel.hasSaveError}
        onClose={formProps.onClose}
        onSubmit={viewModel.submitMember}
      />
    </>
  );
}

export function MemberSheet({
  isOpen,
  ...formProps
}: MemberFormProps & {readonly isOpen: boolean}): ReactElement {
  const t = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={t(formProps.member ? 'team.editMember' : 'team.addMember')}>
      <MemberForm {...formProps} />
    </Sheet>
  );
}
