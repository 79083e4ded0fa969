import {z} from 'zod';
import {readExistingDocument} from '../../core/readExistingDocument.js';
import {runTransaction} from '../../core/runTransaction.js';
import {documentIdSchema} from '../../core/schemas.js';
import {
  getTerritoryFields,
  territorySchema,
} from '../../organisations/territory.js';
import {defineAdminCallable} from '../defineAdminCallable.js';
import {hasFields} from '../hasFields.js';

const schema = z.strictObject({
  orgId: documentIdSchema,
  territoryBBox: territorySchema,
});

async function handleCorrectTerritory({input, logAction}) {
  const {orgId, territoryBBox} = input;
  await runTransaction(async transaction => {
    const organisation = await readExistingDocument(
      transaction,
      `organisations/${orgId}`,
    );
    if (hasFields(organisation, {territoryBBox})) {
      return;
    }
    transaction.update(organisation.ref, getTerritoryFields(territoryBBox));
    logAction(transaction, {
      action: 'territoryCorrected',
      targetId: orgId,
      details: {
        name: organisation.get('name'),
        previousBBox: organisation.get('territoryBBox'),
        territoryBBox,
      },
    });
  });
}

export const correctTerritory = defineAdminCallable({
  schema,
  handler: handleCorrectTerritory,
});
