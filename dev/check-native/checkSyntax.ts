import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {XMLValidator} from 'fast-xml-parser';
import {listPaths, type ProjectFiles} from './projectFiles';

registerDynamicLanguage({kotlin, swift});

/** The parser recovers from an error with an ERROR node, or with an empty node for a missing token. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

function checkSource(
  language: 'swift' | 'kotlin',
  path: string,
  source: string,
): string[] {
  return findErrorNodes(parse(language, source).root()).map(
    node => `${path}:${node.range().start.line + 1}: syntax error`,
  );
}

function checkXml(path: string, source: string): string[] {
  const result = XMLValidator.validate(source);
  return result === true
    ? []
    : [`${path}:${result.err.line}: ${result.err.msg}`];
}

export function checkSyntax(files: ProjectFiles): string[] {
  return [
    ...listPaths(files, /\.swift$/).flatMap(path =>
      checkSource('swift', path, files[path]),
    ),
    ...listPaths(files, /\.kt$/).flatMap(path =>
      checkSource('kotlin', path, files[path]),
    ),
    ...listPaths(files, /\.(xml|plist|xcprivacy|storyboard|svg)$/).flatMap(
      path => checkXml(path, files[path]),
    ),
  ];
}
