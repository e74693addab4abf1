import java from '@ast-grep/lang-java';
import kotlin from '@ast-grep/lang-kotlin';
import ruby from '@ast-grep/lang-ruby';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { basename, extname } from 'node:path';

import { findCaptures, listFiles, readText } from './common';

/** By file extension, or by name for a file without one. */
const LANGUAGES: Record<string, string | undefined> = {
  '.java': 'java',
  '.kt': 'kotlin',
  '.swift': 'swift',
  Podfile: 'ruby',
  '.podspec': 'ruby',
};

registerDynamicLanguage({ java, kotlin, ruby, swift });

/** tree-sitter recovers from an error with an ERROR node, or by inserting an empty token. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isInserted = node.text() === '' && node.isLeaf();
  return node.kind() === 'ERROR' || isInserted ? [node] : node.children().flatMap(findErrorNodes);
}

/** The 1-based lines at which `source` does not parse. */
export function findSyntaxErrors(language: string, source: string): number[] {
  return findErrorNodes(parse(language, source).root()).map(node => node.range().start.line + 1);
}

function getPatchedFiles(): string[] {
  return listFiles('patches').flatMap(path => findCaptures(readText(path), /^\+\+\+ b\/(.+)$/gm));
}

export function checkSyntax(): string {
  const paths = [
    ...listFiles('android/app/src'),
    ...listFiles('ios/Corsia'),
    'ios/Podfile',
    ...getPatchedFiles(),
  ];
  let fileCount = 0;
  for (const path of paths) {
    const language = LANGUAGES[extname(path) || basename(path)];
    if (language) {
      const errorLines = findSyntaxErrors(language, readText(path));
      assert(
        errorLines.length === 0,
        `${path} has a syntax error in line ${errorLines.join(', ')}`,
      );
      fileCount += 1;
    }
  }
  return `${fileCount} files`;
}
