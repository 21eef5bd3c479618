/**
 * Returns the index of the first item for which `isBefore` is false. The items
 * for which it is true must precede all others.
 */
export function findPartitionIndex(items, isBefore) {
  let startIndex = 0;
  let endIndex = items.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (isBefore(items[middleIndex])) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return startIndex;
}
