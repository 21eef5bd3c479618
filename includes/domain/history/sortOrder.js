/** The id breaks ties, so that the order is the same after a restart. */
export function compareNewestFirst(first, second) {
  if (first.createdAt !== second.createdAt) {
    return first.createdAt > second.createdAt ? -1 : 1;
  }
  return first.id < second.id ? -1 : 1;
}
