import type {ComponentProps} from 'react';
import {confirmDiscard} from '../confirmation';
import {Sheet} from '../Sheet';

/** A `Sheet` that asks before the user dismisses it while `isDirty`. */
export function FormSheet({
  isDirty,
  onClose,
  ...sheetProps
}: ComponentProps<typeof Sheet> & {isDirty: boolean}) {
  const closeSheet = async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };
  return <Sheet {...sheetProps} onClose={closeSheet} />;
}
