import {MAX_MEMBER_NAME_LENGTH, MAX_SHIRT_NUMBER} from 'src/domain/limits';
import type {SquadLineError} from 'src/domain/team/parseSquadList';
import type {Translate} from 'src/i18n/types';

export function formatMemberError(t: Translate, error: SquadLineError): string {
  switch (error.code) {
    case 'nameRequired':
      return t('team.errors.nameRequired');
    case 'nameTooLong':
      return t('common.tooLong', {max: MAX_MEMBER_NAME_LENGTH});
    case 'numberInvalid':
      return t('team.errors.numberInvalid', {max: MAX_SHIRT_NUMBER});
    case 'multipleNumbers':
      return t('team.errors.multipleNumbers');
    case 'numberDuplicate':
      return t('team.errors.numberDuplicate', error.existingMember);
  }
}
