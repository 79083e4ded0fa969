import {z} from 'zod';
import {defineCallable} from '../core/defineCallable.js';
import {requireVerifiedMember} from '../organisations/requireVerifiedMember.js';
import {describeTable} from './mapping/describeTable.js';
import {readActiveCategories} from './readActiveCategories.js';
import {FILE_FUNCTION_OPTIONS, readBinFile} from './readBinFile.js';

async function handleInspectBinFile({caller, input}) {
  const table = await readBinFile(input.fileBase64);
  return describeTable(table, {
    territoryBBox: caller.organisation.territoryBBox,
    categories: await readActiveCategories(),
  });
}

export const inspectBinFile = defineCallable({
  schema: z.strictObject({fileBase64: z.base64()}),
  authorize: requireVerifiedMember,
  options: FILE_FUNCTION_OPTIONS,
  handler: handleInspectBinFile,
});
