function compareScores(first, second) {
  const index = first.findIndex(
    (score, position) => score !== second[position],
  );
  return index === -1 ? 0 : second[index] - first[index];
}

/**
 * Returns the item with the highest scores, or undefined if there are no items. getScores returns
 * numbers or booleans, most significant first. A tie returns the first item.
 */
export function findBest(items, getScores) {
  return items
    .map(item => ({item, scores: getScores(item)}))
    .sort((first, second) => compareScores(first.scores, second.scores))[0]
    ?.item;
}
