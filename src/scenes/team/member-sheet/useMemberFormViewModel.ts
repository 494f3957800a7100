import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {Member} from 'src/domain/library/types';
import {
  addMembers,
  parseMember,
  updateMember,
  type MemberError,
  type MemberFields,
  type MemberInput,
} from 'src/domain/team/members';
import {useTranslation} from 'src/i18n';
import {formatMemberError} from 'src/scenes/team/formatMemberError';
import {useTeamSubmit} from 'src/scenes/team/useTeamSubmit';

export interface MemberFormProps {
  /** The member to edit, or null to add members. */
  readonly member: Member | null;
  readonly members: readonly Member[];
  readonly onClose: () => void;
}

interface FieldProps {
  /** TextField takes the focus each time this becomes true. */
  readonly autoFocus: boolean;
  readonly value: string;
  readonly error: string | null;
  onFocus(): void;
  onChangeText(text: string): void;
}

interface MemberFormViewModel {
  readonly numberField: FieldProps;
  readonly nameField: FieldProps;
  readonly isDirty: boolean;
  readonly hasSaveError: boolean;
  /** Confirms the last addition. The form then stays open for the next member. */
  readonly addedMessage: string | null;
  focusName(): void;
  submitMember(): void;
}

const EMPTY_INPUT: MemberInput = {name: '', number: ''};

export function useMemberFormViewModel({
  member,
  members,
  onClose,
}: MemberFormProps): MemberFormViewModel {
  const t = useTranslation();
  const {hasSaveError, submitEdit} = useTeamSubmit();
  const initialInput = member
    ? {name: member.name, number: String(member.number)}
    : EMPTY_INPUT;
  const [input, setInput] = useState(initialInput);
  const [errors, setErrors] = useState<readonly MemberError[]>([]);
  const [addedMessage, setAddedMessage] = useState<string | null>(null);
  const [focusedField, setFocusedField] = useState<keyof MemberInput>(
    member ? 'name' : 'number',
  );

  function getFieldProps(field: keyof MemberInput): FieldProps {
    const fieldError = errors.find(error => error.field === field);
    return {
      autoFocus: field === focusedField,
      value: input[field],
      error: fieldError ? formatMemberError(t, fieldError) : null,
      onFocus: () => setFocusedField(field),
      onChangeText: text => {
        setInput(current => ({...current, [field]: text}));
        setErrors(current => current.filter(error => error.field !== field));
      },
    };
  }

  async function addMember(fields: MemberFields): Promise<void> {
    if (await submitEdit(team => addMembers(team, [fields]))) {
      const message = t('team.added', fields);
      AccessibilityInfo.announceForAccessibility(message);
      setAddedMessage(message);
      setInput(EMPTY_INPUT);
      setFocusedField('number');
    }
  }

  async function saveMember(
    memberId: string,
    fields: MemberFields,
  ): Promise<void> {
    if (await submitEdit(team => updateMember(team, memberId, fields))) {
      onClose();
    }
  }

  function submitMember(): void {
    const result = parseMember(
      input,
      members.filter(({id}) => id !== member?.id),
    );
    if (!result.isValid) {
      setErrors(result.errors);
    } else if (member) {
      saveMember(member.id, result.fields);
    } else {
      addMember(result.fields);
    }
  }

  return {
    numberField: getFieldProps('number'),
    nameField: getFieldProps('name'),
    isDirty:
      input.name !== initialInput.name || input.number !== initialInput.number,
    hasSaveError,
    addedMessage,
    focusName: () => setFocusedField('name'),
    submitMember,
  };
}
