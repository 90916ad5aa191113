import {useCallback, useState} from 'react';
import type {RegistrationSummary} from '../../../domain/api/registrations';

/** Which of the pending orders among `items` are selected for a bulk decision. */
export function useApprovalSelection(items: readonly RegistrationSummary[] = []) {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const pendingIds = items.filter(({status}) => status === 'pending_approval').map(({id}) => id);
  const selectedIds = pendingIds.filter(id => checkedIds.has(id));
  const isAllSelected = selectedIds.length === pendingIds.length;
  const toggleOrder = useCallback(
    (orderId: string) =>
      setCheckedIds(previous => {
        const next = new Set(previous);
        return next.delete(orderId) ? next : next.add(orderId);
      }),
    [],
  );
  return {
    checkedIds,
    selectedIds,
    isAllSelected,
    toggleOrder,
    toggleAllOrders: () => setCheckedIds(new Set(isAllSelected ? [] : pendingIds)),
  };
}
