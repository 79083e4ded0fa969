// A thread and a page are both `{items, hasNextPage}`, with the newest message first.

/** Replaces the newest messages with the listener's page, and keeps the older ones that follow it without a gap. */
export function mergeLatestPage(thread, page) {
  const oldestId = page.items.at(-1)?.id;
  const index = thread.items.findIndex(message => message.id === oldestId);
  if (!page.hasNextPage || index === -1) {
    return page;
  }
  return {...thread, items: [...page.items, ...thread.items.slice(index + 1)]};
}

/** Appends the page before the message cursorId, unless the thread no longer ends with that message. */
export function appendOlderPage(thread, page, cursorId) {
  if (thread.items.at(-1)?.id !== cursorId) {
    return thread;
  }
  return {...page, items: [...thread.items, ...page.items]};
}
