import { readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listFiles } from './listFiles';

// Checks syntax only. Types and API names are unchecked until Xcode builds the app.

registerDynamicLanguage({ swift });

function findInvalidNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  // The parser represents a missing token as a leaf with no width.
  const isMissingToken = node.isLeaf() && start.index === end.index;
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findInvalidNodes);
}

const filePaths = listFiles('modules', '.swift');
for (const filePath of filePaths) {
  const root = parse('swift', readFileSync(filePath, 'utf8')).root();
  for (const node of findInvalidNodes(root)) {
    console.error(`${filePath}:${node.range().start.line + 1}: Swift syntax error`);
    process.exitCode = 1;
  }
}
console.log(`Parsed ${filePaths.length} Swift files`);
