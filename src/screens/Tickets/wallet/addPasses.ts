import {isApiError} from '../../../api/apiError';
import type {Tone} from '../../../constants/theme';
import type {AddPassResult} from '../../../services/wallet';

export interface AddPassesOutcome {
  /** The result of the last pass that was attempted. */
  result: AddPassResult | 'failed';
  completedCount: number;
  totalCount: number;
  error?: unknown;
}

/** Adds one pass after another, and stops at the first that is cancelled or fails. */
export async function addPassesInOrder<Item>(
  items: readonly Item[],
  addPass: (item: Item, index: number) => Promise<AddPassResult>,
): Promise<AddPassesOutcome> {
  const totalCount = items.length;
  let result: AddPassResult = 'added';
  for (const [index, item] of items.entries()) {
    try {
      result = await addPass(item, index);
    } catch (error) {
      return {result: 'failed', completedCount: index, totalCount, error};
    }
    if (result === 'cancelled' || result === 'unavailable') {
      return {result, completedCount: index, totalCount};
    }
  }
  return {result, completedCount: totalCount, totalCount};
}

function describeFailure(error: unknown): string {
  if (!isApiError(error)) {
    return 'Your wallet couldn’t add this pass.';
  }
  return error.status === 0 ? 'Adding to Wallet needs a connection.' : error.message;
}

export function describeOutcome({result, completedCount, totalCount, error}: AddPassesOutcome): {
  tone: Tone;
  message: string;
} {
  const progress = completedCount > 0 ? `Stopped after ${completedCount} of ${totalCount}. ` : '';
  switch (result) {
    case 'added':
      return {
        tone: 'success',
        message: totalCount > 1 ? `${totalCount} tickets added to Wallet` : 'Added to Wallet',
      };
    case 'opened':
      return {
        tone: 'info',
        message: 'Opened in your wallet app. If plans change, the latest details are always here.',
      };
    case 'cancelled':
      return {tone: 'plain', message: `${progress || 'Not added. '}You can try again any time.`};
    case 'unavailable':
      return {
        tone: 'warning',
        message:
          'No wallet app was found. Install one, such as Google Wallet or Apple Wallet, or show this ticket at the door.',
      };
    case 'failed':
      return {tone: 'danger', message: `${progress}${describeFailure(error)} Your ticket here still works.`};
  }
}
