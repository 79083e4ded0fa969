import {serializeTimestamps} from '@tidypin/domain';
import {FieldPath} from 'firebase-admin/firestore';
import {z} from 'zod';
import {requireProfile} from '../core/authorization.js';
import {defineCallable} from '../core/defineCallable.js';
import {serializeDocument} from '../core/documents.js';
import {auth, firestore} from '../core/firebase.js';
import {createFieldRefusal} from '../core/refusal.js';
import {EXPORT_SECTIONS} from './exportSections.js';

// The largest record is about 11 KB, so a page stays under the 32 MB response limit.
const PAGE_RECORD_COUNT = 1000;

const SECTION_NAMES = EXPORT_SECTIONS.map(section => section.name);

const schema = z.strictObject({
  cursor: z
    .strictObject({
      section: z.enum(SECTION_NAMES),
      documentPath: z.string().max(1500),
    })
    .nullish(),
});

async function readProfile(caller) {
  const {email} = await auth.getUser(caller.id);
  return {...serializeTimestamps(caller), email};
}

function createSectionQuery(section, userId, cursor) {
  const query = section.createQuery(userId).orderBy(FieldPath.documentId());
  if (cursor?.section !== section.name) {
    return query;
  }
  try {
    return query.startAfter(firestore.doc(cursor.documentPath));
  } catch (error) {
    throw createFieldRefusal('cursor', error.message);
  }
}

/**
 * Returns `{records, nextCursor}`. `records` maps section names to arrays, in a fixed order; a
 * section can continue on the next page. nextCursor is null on the last page.
 */
async function handleExportAccountData({caller, input: {cursor}}) {
  const records = cursor ? {} : {profile: [await readProfile(caller)]};
  const startIndex = cursor ? SECTION_NAMES.indexOf(cursor.section) : 0;
  let remainingCount = PAGE_RECORD_COUNT;

  for (const section of EXPORT_SECTIONS.slice(startIndex)) {
    const {docs} = await createSectionQuery(section, caller.id, cursor)
      .limit(remainingCount)
      .get();
    records[section.name] =
      section.createRecords && docs.length > 0
        ? await section.createRecords(docs)
        : docs.map(serializeDocument);
    remainingCount -= docs.length;
    if (remainingCount === 0) {
      const documentPath = docs.at(-1).ref.path;
      return {records, nextCursor: {section: section.name, documentPath}};
    }
  }
  return {records, nextCursor: null};
}

export const exportAccountData = defineCallable({
  schema,
  authorize: requireProfile,
  options: {memory: '512MiB'},
  handler: handleExportAccountData,
});
