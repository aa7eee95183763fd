/** The binomial coefficient: the number of ways to choose `size` of `itemCount` items. */
export function countSubsets(itemCount: number, size: number): number {
  if (size > itemCount) return 0;
  let count = 1;
  for (let chosen = 0; chosen < size; chosen++) {
    count = (count * (itemCount - chosen)) / (chosen + 1);
  }
  return count;
}
