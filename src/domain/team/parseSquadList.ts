import {parseMember, type MemberError, type MemberFields} from './members';

export type SquadLineError = MemberError | {readonly code: 'multipleNumbers'};

export type SquadParseResult =
  | {readonly isValid: true; readonly members: readonly MemberFields[]}
  | {
      readonly isValid: false;
      readonly lineNumber: number;
      readonly error: SquadLineError;
    };

/** Far above the length of a valid line. It bounds the backtracking of OUTER_SEPARATORS. */
const MAX_LINE_LENGTH = 200;

/** Digits with an optional ordinal suffix, as in "7." and "7番". */
const SHIRT_NUMBER = /([0-9０-９]+)[.．番]?/g;
/** What chat messages and spreadsheets put around a name. */
const SEPARATORS = '[\\s,;:#()"*•–—、，：＃（）・-]+';
const OUTER_SEPARATORS = new RegExp(`^${SEPARATORS}|${SEPARATORS}$`, 'g');

/** Parses one member a line, as "7 Ken" or "Ken 7". Skips blank lines and stops at the first invalid one. */
export function parseSquadList(
  text: string,
  existingMembers: readonly MemberFields[],
): SquadParseResult {
  const members: MemberFields[] = [];
  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    const lineNumber = index + 1;
    if (line.trim() === '') {
      continue;
    }
    if (line.length > MAX_LINE_LENGTH) {
      return {
        isValid: false,
        lineNumber,
        error: {field: 'name', code: 'nameTooLong'},
      };
    }
    const numbers = Array.from(line.matchAll(SHIRT_NUMBER), match => match[1]);
    if (numbers.length > 1) {
      return {isValid: false, lineNumber, error: {code: 'multipleNumbers'}};
    }
    const name = line.replace(SHIRT_NUMBER, '').replace(OUTER_SEPARATORS, '');
    const result = parseMember({name, number: numbers[0] ?? ''}, [
      ...existingMembers,
      ...members,
    ]);
    if (!result.isValid) {
      return {isValid: false, lineNumber, error: result.errors[0]};
    }
    members.push(result.fields);
  }
  return {isValid: true, members};
}
