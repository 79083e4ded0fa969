import {createHash} from 'node:crypto';
import {ABUSE_REASONS, MAX_FLAGS_PER_DAY} from '@tidypin/domain';
import {z} from 'zod';
import {checkDailyQuota} from '../core/dailyQuota.js';
import {defineCallable} from '../core/defineCallable.js';
import {firestore} from '../core/firebase.js';
import {runTransaction} from '../core/runTransaction.js';
import {getTargetPath} from './getTargetPath.js';
import {readTargetFields} from './readTargetFields.js';
import {createTargetSchema} from './targetSchema.js';

const FLAG_QUOTA = {
  name: 'flags',
  limit: MAX_FLAGS_PER_DAY,
  reason: 'flag-limit-reached',
};

const schema = createTargetSchema(targetType => ({
  reason: z.enum(ABUSE_REASONS[targetType]),
}));

/** A user has one flag document per target. The id is a hash, so that it holds no user id. */
function getFlagReference(userId, targetPath) {
  const hash = createHash('sha256').update(`${userId}/${targetPath}`);
  return firestore.doc(`abuseFlags/${hash.digest('hex')}`);
}

export async function handleFlagAbuse({caller, input, now}) {
  const targetPath = getTargetPath(input);
  const reference = getFlagReference(caller.id, targetPath);

  await runTransaction(async transaction => {
    const flag = await transaction.get(reference);
    if (flag.get('status') === 'open') {
      return;
    }
    const targetFields = await readTargetFields(transaction, input, caller.id);
    const consumeQuota = await checkDailyQuota(transaction, {
      quota: FLAG_QUOTA,
      userId: caller.id,
      now,
    });

    consumeQuota();
    transaction.set(reference, {
      conversationId: null,
      messageText: null,
      ...input,
      ...targetFields,
      targetPath,
      byUserId: caller.id,
      status: 'open',
      createdAt: now,
      resolvedAt: null,
    });
  });
}

export const flagAbuse = defineCallable({schema, handler: handleFlagAbuse});
