import {createId} from 'src/domain/createId';
import type {Member, Team} from 'src/domain/library/types';
import {MAX_MEMBER_NAME_LENGTH, MAX_SHIRT_NUMBER} from 'src/domain/limits';
import {parseInteger} from 'src/domain/parseInteger';
import {countCharacters} from 'src/domain/text';

export type MemberFields = Omit<Member, 'id'>;

/** A member as typed. */
export type MemberInput = Readonly<Record<keyof MemberFields, string>>;

export type MemberError =
  | {readonly field: 'name'; readonly code: 'nameRequired' | 'nameTooLong'}
  | {readonly field: 'number'; readonly code: 'numberInvalid'}
  | {
      readonly field: 'number';
      readonly code: 'numberDuplicate';
      readonly existingMember: MemberFields;
    };

export type MemberParseResult =
  | {readonly isValid: true; readonly fields: MemberFields}
  | {readonly isValid: false; readonly errors: readonly MemberError[]};

function listNumberErrors(
  number: number | null,
  otherMembers: readonly MemberFields[],
): MemberError[] {
  if (number === null || number > MAX_SHIRT_NUMBER) {
    return [{field: 'number', code: 'numberInvalid'}];
  }
  const existingMember = otherMembers.find(member => member.number === number);
  return existingMember
    ? [{field: 'number', code: 'numberDuplicate', existingMember}]
    : [];
}

function listNameErrors(name: string): MemberError[] {
  if (name === '') {
    return [{field: 'name', code: 'nameRequired'}];
  }
  return countCharacters(name) > MAX_MEMBER_NAME_LENGTH
    ? [{field: 'name', code: 'nameTooLong'}]
    : [];
}

/** Validates `input`, whose number must differ from those of `otherMembers`. */
export function parseMember(
  input: MemberInput,
  otherMembers: readonly MemberFields[],
): MemberParseResult {
  const number = parseInteger(input.number);
  const name = input.name.normalize('NFC').replace(/\s+/g, ' ').trim();
  const errors = [
    ...listNumberErrors(number, otherMembers),
    ...listNameErrors(name),
  ];
  return number !== null && errors.length === 0
    ? {isValid: true, fields: {name, number}}
    : {isValid: false, errors};
}

export function sortMembers(members: readonly Member[]): Member[] {
  return [...members].sort((first, second) => first.number - second.number);
}

export function addMembers(
  team: Team,
  newMembers: readonly MemberFields[],
): Team {
  return {
    ...team,
    members: [
      ...team.members,
      ...newMembers.map(fields => ({...fields, id: createId()})),
    ],
  };
}

export function updateMember(
  team: Team,
  memberId: string,
  fields: MemberFields,
): Team {
  return {
    ...team,
    members: team.members.map(member =>
      member.id === memberId ? {...member, ...fields} : member,
    ),
  };
}

export function removeMember(team: Team, memberId: string): Team {
  return {...team, members: team.members.filter(({id}) => id !== memberId)};
}
