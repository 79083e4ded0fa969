// The emulator runs a query without its index, which production refuses. It does record each index
// that a query would need, at an endpoint that Firebase does not document.
import {PROJECT_ID} from '../../../dev/emulators/settings';
import {fieldOverrides, indexes} from '../../../firestore.indexes.json';

function describeIndex({collectionGroup, queryScope, fields}) {
  const fieldDescriptions = fields
    .filter(({fieldPath}) => fieldPath !== '__name__')
    .map(
      ({fieldPath, order, arrayConfig}) =>
        `${fieldPath} ${order ?? arrayConfig}`,
    );
  return `${collectionGroup} (${queryScope}): ${fieldDescriptions.join(', ')}`;
}

function getDeclaredIndexes() {
  const singleFieldIndexes = fieldOverrides.flatMap(override =>
    override.indexes.map(index => ({
      ...override,
      ...index,
      fields: [{...override, ...index}],
    })),
  );
  return [...indexes, ...singleFieldIndexes].map(describeIndex);
}

async function fetchUsedIndexes() {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=projects/${PROJECT_ID}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(
      `indexUsage returned ${response.status}: ${await response.text()}`,
    );
  }
  const {reports = []} = await response.json();
  return reports.map(({index}) =>
    describeIndex({
      ...index,
      collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
    }),
  );
}

afterAll(async () => {
  const declaredIndexes = getDeclaredIndexes();
  const missingIndexes = (await fetchUsedIndexes()).filter(
    index => !declaredIndexes.includes(index),
  );
  if (missingIndexes.length > 0) {
    throw new Error(
      `firestore.indexes.json lacks:\n${missingIndexes.join('\n')}`,
    );
  }
});
