import {useState} from 'react';
import {useToast} from 'src/components/Toast';
import type {Member} from 'src/domain/library/types';
import {addMembers} from 'src/domain/team/members';
import {parseSquadList} from 'src/domain/team/parseSquadList';
import {useTranslation} from 'src/i18n';
import {formatMemberError} from 'src/scenes/team/formatMemberError';
import {useTeamSubmit} from 'src/scenes/team/useTeamSubmit';

export interface SquadFormProps {
  readonly members: readonly Member[];
  readonly onClose: () => void;
}

interface SquadFormViewModel {
  readonly text: string;
  readonly error: string | null;
  readonly hasSaveError: boolean;
  changeText(text: string): void;
  submitSquad(): void;
}

export function useSquadFormViewModel({
  members,
  onClose,
}: SquadFormProps): SquadFormViewModel {
  const t = useTranslation();
  const showToast = useToast();
  const {hasSaveError, submitEdit} = useTeamSubmit();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  async function submitSquad(): Promise<void> {
    const result = parseSquadList(text, members);
    if (!result.isValid) {
      setError(
        t('team.squad.lineError', {
          line: result.lineNumber,
          message: formatMemberError(t, result.error),
        }),
      );
    } else if (result.members.length === 0) {
      setError(t('common.required'));
    } else if (await submitEdit(team => addMembers(team, result.members))) {
      showToast(t('team.squad.added', {count: result.members.length}));
      onClose();
    }
  }

  return {text, error, hasSaveError, changeText, submitSquad};
}
