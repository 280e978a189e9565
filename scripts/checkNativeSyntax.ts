import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const MODULES_DIRECTORY = 'modules';
const LANGUAGE_BY_EXTENSION: Record<string, string> = { '.swift': 'swift', '.kt': 'kotlin' };

/** Returns the ERROR nodes, and the zero-width leaves that the parser inserts for missing tokens. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  const isMissingToken = node.isLeaf() && start.index === end.index;
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findSyntaxErrors);
}

registerDynamicLanguage({ swift, kotlin });

let fileCount = 0;
for (const relativePath of readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
  const language = LANGUAGE_BY_EXTENSION[path.extname(relativePath)];
  if (language === undefined) continue;

  fileCount += 1;
  const filePath = path.join(MODULES_DIRECTORY, relativePath);
  for (const node of findSyntaxErrors(parse(language, readFileSync(filePath, 'utf8')).root())) {
    const { line, column } = node.range().start;
    console.error(`${filePath}:${line + 1}:${column + 1}: syntax error`);
    process.exitCode = 1;
  }
}
console.log(`Parsed ${fileCount} Swift and Kotlin files. This checks syntax only.`);
