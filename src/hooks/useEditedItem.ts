import {useState} from 'react';

/** The item with `itemId`. When it is removed meanwhile, its form keeps editing it and does not turn into one for a new item. */
export function useEditedItem<Item extends {id: string}>(
  items: readonly Item[],
  itemId: string | undefined,
): Item | undefined {
  const item = items.find(({id}) => id === itemId);
  const [initialItem] = useState(item);
  return item ?? initialItem;
}
