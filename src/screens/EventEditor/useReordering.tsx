import {useState} from 'react';
import {Button} from '../../components/Button';
import {showErrorToast} from '../../components/toast';

/** Shows a move at once and saves the moves one after another. A failed save restores the server's order. */
export function useReordering<Item extends {id: string}>(
  serverItems: readonly Item[],
  saveOrder: (ids: string[]) => Promise<unknown>,
) {
  const [isEnabled, setIsEnabled] = useState(false);
  const [orderedIds, setOrderedIds] = useState<string[]>([]);
  const [lastSave, setLastSave] = useState<Promise<unknown>>();
  const getSortIndex = ({id}: Item) => (orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length);
  const items = [...serverItems].sort((left, right) => getSortIndex(left) - getSortIndex(right));
  const canReorder = items.length > 1;

  const moveItem = (fromIndex: number, toIndex: number) => {
    const ids = items.map(({id}) => id);
    ids.splice(toIndex, 0, ...ids.splice(fromIndex, 1));
    setOrderedIds(ids);
    setLastSave(
      Promise.resolve(lastSave)
        .then(() => saveOrder(ids))
        .catch(error => {
          setOrderedIds([]);
          showErrorToast(error);
        }),
    );
  };

  return {
    listProps: {items, isReordering: isEnabled && canReorder, onMove: moveItem},
    toggleButton: canReorder && (
      <Button
        isCompact
        variant="text"
        label={isEnabled ? 'Done' : 'Reorder'}
        onPress={() => setIsEnabled(!isEnabled)}
      />
    ),
  };
}
