/** Splits `items` into consecutive groups of at most `maxLength`. A longer item is its own group. */
export function groupByTotalLength<Item>(
  items: readonly Item[],
  maxLength: number,
  getLength: (item: Item) => number,
): Item[][] {
  const groups: Item[][] = [];
  let group: Item[] = [];
  let groupLength = 0;
  for (const item of items) {
    const itemLength = getLength(item);
    if (group.length > 0 && groupLength + itemLength > maxLength) {
      groups.push(group);
      group = [];
      groupLength = 0;
    }
    group.push(item);
    groupLength += itemLength;
  }
  return [...groups, group];
}
