/**
 * Weaves a route's patterns, the most typical first, into one list of stops.
 * A branch goes in just before the stop where it rejoins, or after the stop where it leaves for good.
 */
export function ridingOrder<T>(patterns: T[][]): T[] {
  const order: T[] = [];
  for (const stops of patterns) {
    let branch: T[] = [];
    let leftAt: T | undefined;
    for (const stop of new Set(stops)) {
      const place = order.indexOf(stop);
      if (place < 0) {
        branch.push(stop);
        continue;
      }
      order.splice(place, 0, ...branch);
      [branch, leftAt] = [[], stop];
    }
    order.splice(leftAt === undefined ? order.length : order.indexOf(leftAt) + 1, 0, ...branch);
  }
  return order;
}
