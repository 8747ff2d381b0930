export function selectRoundRobin<TItem>(items: TItem[], index: number): TItem {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`index ${index} selects nothing from ${items.length} items`);
  return item;
}
