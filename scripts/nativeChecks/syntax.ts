import assert from 'node:assert/strict';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { listNativeFiles, readText } from './project';

registerDynamicLanguage({ kotlin, swift });

export function parseSourceFile(filePath: string): SgNode {
  const language = filePath.endsWith('.swift') ? 'swift' : 'kotlin';
  return parse(language, readText(filePath)).root();
}

/** The parser recovers from a missing token by inserting a node with no text. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const isInvalid = node.kind() === 'ERROR' || node.text() === '';
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}

export function checkSourceSyntax(): void {
  const errorLocations = listNativeFiles('.swift', '.kt').flatMap(filePath =>
    findInvalidNodes(parseSourceFile(filePath)).map(
      node => `${filePath}:${node.range().start.line + 1}`,
    ),
  );
  assert.deepEqual(errorLocations, []);
}

export function checkXmlSyntax(): void {
  const filePaths = listNativeFiles('.xml', '.plist', '.entitlements', '.xcprivacy', '.xcscheme');
  const errors = filePaths.flatMap(filePath => {
    const result = XMLValidator.validate(readText(filePath));
    return result === true ? [] : [`${filePath}:${result.err.line} ${result.err.msg}`];
  });
  assert.deepEqual(errors, []);
}
