import {checkSyntax} from './checkSyntax';
import {readProjectFiles} from './projectFiles';

test('accepts the project', () => {
  expect(checkSyntax(readProjectFiles())).toEqual([]);
});

test.each([
  ['an unclosed Swift call', 'A.swift', 'func run() {\n  print(1\n}\n'],
  ['a stray Swift token', 'A.swift', 'func run() {\n  let = = 1\n}\n'],
  ['an unclosed Kotlin call', 'A.kt', 'fun run() {\n  print(1\n}\n'],
  ['a stray Kotlin token', 'A.kt', 'fun run() {\n  print(1))\n}\n'],
])('reports the line of %s', (_description, path, source) => {
  expect(checkSyntax({[path]: source})).toContain(`${path}:2: syntax error`);
});

test('reports an unclosed XML element', () => {
  expect(checkSyntax({'Info.plist': '<plist><dict>\n</plist>'})).toEqual([
    expect.stringContaining('Info.plist:2:'),
  ]);
});
