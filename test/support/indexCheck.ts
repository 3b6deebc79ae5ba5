import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '@/dev/launcher/paths';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface IndexFile {
  indexes: Index[];
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes?: { queryScope: string }[] }[];
}

interface IndexUsage {
  reports?: { index: { name: string; queryScope: string; fields: IndexField[] } }[];
}

/**
 * Throws if a query made in `projectId` used an index that firestore.indexes.json lacks. The emulator answers
 * such a query and production refuses it. The emulator reports two equality filters exactly as it reports a
 * filter with a sort, so both must be declared.
 */
export async function assertIndexesDeclared(projectId: string) {
  const declaredKeys = new Set(readDeclaredIndexes().map(getIndexKey));
  const usedIndexes = await fetchUsedIndexes(projectId);
  const missingIndexes = usedIndexes.filter((index) => !declaredKeys.has(getIndexKey(index)));
  if (missingIndexes.length > 0) {
    const lines = missingIndexes.map((index) => JSON.stringify(index));
    throw new Error(`Add these to "indexes" in firestore.indexes.json:\n${lines.join(',\n')}`);
  }
}

function readDeclaredIndexes(): Index[] {
  const filePath = path.join(ROOT_DIRECTORY, 'firestore.indexes.json');
  const { indexes, fieldOverrides }: IndexFile = JSON.parse(readFileSync(filePath, 'utf8'));
  const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: modes = [] }) =>
    modes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  );
  return [...indexes, ...singleFieldIndexes];
}

async function fetchUsedIndexes(projectId: string): Promise<Index[]> {
  const projectPath = `projects/${projectId}`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${projectPath}:indexUsage?database=${projectPath}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The index usage request for ${projectId} returned ${response.status}.`);
  const { reports = [] } = (await response.json()) as IndexUsage;
  return reports.map(({ index }) => ({
    collectionGroup: index.name.replace(/.*\/collectionGroups\/(.+)\/indexes\/.*/, '$1'),
    queryScope: index.queryScope,
    fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
  }));
}

/** The leading fields are equality filters, which an index serves in any order. */
function getIndexKey({ collectionGroup, queryScope, fields }: Index) {
  const fieldKeys = fields.map((field) => `${field.fieldPath}:${field.order ?? field.arrayConfig}`);
  return [collectionGroup, queryScope, ...fieldKeys.slice(0, -1).sort(), fieldKeys.at(-1)].join(' ');
}
