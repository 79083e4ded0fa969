import {
  appendOlderPage,
  mergeLatestPage,
} from '../../../src/screens/chat/messagePages';

function createPage(ids, hasNextPage = true) {
  return {items: ids.map(id => ({id})), hasNextPage};
}

describe('mergeLatestPage', () => {
  test('keeps a message that leaves the listener’s page', () => {
    const thread = mergeLatestPage(
      createPage([3, 2, 1], false),
      createPage([4, 3, 2]),
    );

    expect(thread).toEqual(createPage([4, 3, 2, 1], false));
  });

  test('drops a deleted message', () => {
    const thread = mergeLatestPage(
      createPage([5, 4, 3, 2, 1]),
      createPage([5, 3, 2]),
    );

    expect(thread).toEqual(createPage([5, 3, 2, 1]));
  });

  test('drops older messages that a gap separates from the page', () => {
    const thread = mergeLatestPage(
      createPage([2, 1], false),
      createPage([9, 8, 7]),
    );

    expect(thread).toEqual(createPage([9, 8, 7]));
  });

  test('empties the thread of a deleted conversation', () => {
    const thread = mergeLatestPage(
      createPage([5, 4, 3, 2]),
      createPage([], false),
    );

    expect(thread).toEqual(createPage([], false));
  });
});

describe('appendOlderPage', () => {
  test('appends the page that precedes the oldest message', () => {
    const thread = appendOlderPage(
      createPage([4, 3]),
      createPage([2, 1], false),
      3,
    );

    expect(thread).toEqual(createPage([4, 3, 2, 1], false));
  });

  test('ignores a page whose cursor is no longer the oldest message', () => {
    const thread = appendOlderPage(
      createPage([9, 8]),
      createPage([2, 1], false),
      3,
    );

    expect(thread).toEqual(createPage([9, 8]));
  });
});
