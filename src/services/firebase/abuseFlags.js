import {
  collection,
  getCountFromServer,
  limit,
  query,
  where,
} from 'firebase/firestore';
import {removeDuplicates} from '../../utils/removeDuplicates';
import {fetchDocuments} from './documents';
import {fetchPage} from './pages';
import {fetchReport} from './reports';

// One more than a badge shows in full.
const MAX_FLAGS_PER_TARGET = 100;

function queryOpenFlags({firestore}, ...constraints) {
  return query(
    collection(firestore, 'abuseFlags'),
    where('status', '==', 'open'),
    ...constraints,
  );
}

export async function fetchOpenFlagCount(firebase) {
  const snapshot = await getCountFromServer(queryOpenFlags(firebase));
  return snapshot.data().count;
}

/** Returns `{reason, count}` for each reason in `flags`, the most frequent first. */
function countReasons(flags) {
  const reasons = flags.map(flag => flag.reason);
  return [...new Set(reasons)]
    .map(reason => ({
      reason,
      count: reasons.filter(other => other === reason).length,
    }))
    .sort((first, second) => second.count - first.count);
}

async function fetchFlagGroup(firebase, oldestFlag) {
  const {targetPath, targetType, targetId, conversationId} = oldestFlag;
  const [flags, report] = await Promise.all([
    fetchDocuments(
      queryOpenFlags(
        firebase,
        where('targetPath', '==', targetPath),
        limit(MAX_FLAGS_PER_TARGET),
      ),
    ),
    targetType === 'report' ? fetchReport(firebase, targetId) : null,
  ]);
  const findUserId = isCleaner =>
    flags.find(flag => (flag.reason === 'notCleaned') === isCleaner)
      ?.targetUserId ?? null;
  return {
    id: targetPath,
    target: {targetType, targetId, ...(conversationId && {conversationId})},
    report,
    messageText: oldestFlag.messageText,
    createdAt: oldestFlag.createdAt,
    authorId: findUserId(false),
    cleanerId: findUserId(true),
    flagCount: flags.length,
    reasonCounts: countReasons(flags),
  };
}

/**
 * Reads a page of the oldest open flags and returns one group per target. A group also counts the
 * target's flags on other pages, so a later page can repeat it.
 */
export async function fetchFlagGroupsPage(firebase, cursor) {
  const {items: flags, nextCursor} = await fetchPage(queryOpenFlags(firebase), {
    ordering: [['createdAt', 'asc']],
    cursor,
  });
  const groups = await Promise.all(
    removeDuplicates(flags, flag => flag.targetPath).map(flag =>
      fetchFlagGroup(firebase, flag),
    ),
  );
  // Another admin can resolve a target between the two reads.
  return {items: groups.filter(group => group.flagCount > 0), nextCursor};
}
