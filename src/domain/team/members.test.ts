import {parseMember, sortMembers} from './members';

const KEN = {id: 'ken', name: 'Ken', number: 7};
const LEO = {id: 'leo', name: 'Leo', number: 10};

describe('parseMember', () => {
  test('trims the name and reads full-width digits', () => {
    expect(parseMember({name: ' Ken\u3000', number: '７'}, [])).toEqual({
      isValid: true,
      fields: {name: 'Ken', number: 7},
    });
  });

  test.each(['0', '99'])('accepts the number %s', number => {
    expect(parseMember({name: 'Ken', number}, []).isValid).toBe(true);
  });

  test.each(['', '100', '-1', '7.5', 'seven'])(
    'rejects the number %j',
    number => {
      expect(parseMember({name: 'Ken', number}, [])).toMatchObject({
        errors: [{code: 'numberInvalid'}],
      });
    },
  );

  test('names the member who has a duplicate number', () => {
    expect(parseMember({name: 'Ana', number: '07'}, [LEO, KEN])).toMatchObject({
      errors: [{code: 'numberDuplicate', existingMember: KEN}],
    });
  });

  test.each(['a', '𠮷', 'e\u0301'])(
    'accepts a name of 20 times %j',
    character => {
      expect(
        parseMember({name: character.repeat(20), number: '7'}, []).isValid,
      ).toBe(true);
    },
  );

  test('rejects a name of 21 characters', () => {
    expect(parseMember({name: 'a'.repeat(21), number: '7'}, [])).toMatchObject({
      errors: [{code: 'nameTooLong'}],
    });
  });

  test('reports the errors of both fields together', () => {
    expect(parseMember({name: ' ', number: ''}, [])).toMatchObject({
      errors: [{code: 'numberInvalid'}, {code: 'nameRequired'}],
    });
  });
});

test('sortMembers orders by numeric value', () => {
  expect(sortMembers([LEO, KEN])).toEqual([KEN, LEO]);
});
