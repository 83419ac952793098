/**
 * Returns the index in `nextPlaces` of the place that was at `index`, or of the first one after it
 * that remains. Without any, it is the index after the last place that was already in the list.
 */
export function findRetainedIndex(
  previousPlaces: { id: string }[],
  index: number,
  nextPlaces: { id: string }[],
): number {
  const nextIndexes = new Map(nextPlaces.map(({ id }, nextIndex) => [id, nextIndex]));
  const mapToNextIndexes = (places: { id: string }[]) =>
    places.flatMap(({ id }) => nextIndexes.get(id) ?? []);
  const [retainedIndex] = mapToNextIndexes(previousPlaces.slice(index));
  return retainedIndex ?? (mapToNextIndexes(previousPlaces).at(-1) ?? -1) + 1;
}
