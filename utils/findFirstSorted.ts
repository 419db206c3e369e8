/** Like `Array.find`, by binary search. Once `isMatch` is true for an element, it must be true for all later ones. */
export function findFirstSorted<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): Item | undefined {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isMatch(items[middleIndex] as Item)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return items[lowIndex];
}
