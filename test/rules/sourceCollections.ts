import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import uniq from 'lodash/uniq';

import { ROOT_DIRECTORY } from '@/dev/launcher/paths';

function readSource(directory: string) {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
  return readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(path.join(absoluteDirectory, fileName), 'utf8'))
    .join('\n');
}

function listCaptures(text: string, pattern: RegExp) {
  return Array.from(text.matchAll(pattern), ([, capture]) => capture);
}

/** The path of every collection in the source, with "id" in place of each parent document's id. */
export function listSourceCollections() {
  const interfaceBodies = listCaptures(
    readSource('domain/model'),
    /interface \w*Collections\b[^{]*{([^}]*)}/g,
  );
  const readableNames = listCaptures(interfaceBodies.join('\n'), /^ {2}(\w+):/gm);
  const privatePaths = listCaptures(
    readSource('functions/src'),
    /(?:getPrivateCollection(?:<.*>)?\(\s*[\w.]+,|\.collection\()\s*['`]([^'`]+)/g,
  );
  const paths = [...readableNames, ...privatePaths].map((template) => template.replace(/\${.*?}/g, 'id'));
  return uniq(paths).sort();
}
