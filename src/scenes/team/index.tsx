import type {ReactElement} from 'react';
import {Dialog} from 'src/components/Dialog';
import {Header} from 'src/components/Header';
import {PromptSheet} from 'src/components/PromptSheet';
import {Screen} from 'src/components/Screen';
import {MAX_NAME_LENGTH} from 'src/domain/limits';
import {useTranslation} from 'src/i18n';
import type {SceneProps} from 'src/navigation/routes';
import {MemberSheet} from './member-sheet';
import {SquadSheet} from './squad-sheet';
import {TeamContent} from './TeamContent';
import {useTeamViewModel} from './useTeamViewModel';

export function TeamScene({navigation}: SceneProps<'Team'>): ReactElement {
  const t = useTranslation();
  const viewModel = useTeamViewModel();
  const {sheet, members, deletion, closeSheet} = viewModel;
  return (
    <Screen isNarrow>
      <Header title={t('team.title')} onBack={navigation.goBack} />
      <TeamContent viewModel={viewModel} />
      <PromptSheet
        isOpen={sheet?.type === 'name'}
        title={t('team.name')}
        label={t('common.name')}
        initialText={viewModel.name}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={viewModel.renameTeam}
        onClose={closeSheet}
      />
      <MemberSheet
        isOpen={sheet?.type === 'member'}
        member={sheet?.type === 'member' ? sheet.member : null}
        members={members}
        onClose={closeSheet}
      />
      <SquadSheet
        isOpen={sheet?.type === 'squad'}
        members={members}
        onClose={closeSheet}
      />
      {deletion.target && (
        <Dialog
          title={t('team.deleteTitle', {...deletion.target})}
          message={t('team.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deletion.confirmDeletion}
          onCancel={deletion.cancelDeletion}
        />
      )}
    </Screen>
  );
}
