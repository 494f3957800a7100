import {
  parseMember,
  type MemberError,
  type MemberFields,
  type MemberInput,
} from './members';

export type SquadParseResult =
  | {readonly isValid: true; readonly members: readonly MemberFields[]}
  | {
      readonly isValid: false;
      readonly lineNumber: number;
      readonly error: MemberError;
    };

/** Far above the length of a valid line. It bounds the backtracking of the patterns below. */
const MAX_LINE_LENGTH = 200;

const DIGITS = '[0-9０-９]+';
/** What chat messages and spreadsheets put around a number. */
const SEPARATORS = '[\\s,;:#()"*•–—、，：＃（）・-]*';
const NUMBER_FIRST = new RegExp(
  `^${SEPARATORS}(${DIGITS})[.．番]?${SEPARATORS}(.*?)[\\s,;"]*$`,
);
const NUMBER_LAST = new RegExp(
  `^${SEPARATORS}(.*?)${SEPARATORS}(${DIGITS})番?${SEPARATORS}$`,
);

function splitLine(line: string): MemberInput {
  const numberFirstMatch = NUMBER_FIRST.exec(line);
  if (numberFirstMatch) {
    return {number: numberFirstMatch[1], name: numberFirstMatch[2]};
  }
  const numberLastMatch = NUMBER_LAST.exec(line);
  return numberLastMatch
    ? {name: numberLastMatch[1], number: numberLastMatch[2]}
    : {name: line, number: ''};
}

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
    const result = parseMember(splitLine(line), [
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
