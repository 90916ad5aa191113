import {ObservableState} from '../utils/ObservableState';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmationRequest extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
}

/** `hostIds` is a stack: only the last host, which is above every open sheet, shows the request. */
class ConfirmationStore extends ObservableState<{request: ConfirmationRequest | null; hostIds: string[]}> {
  registerHost(hostId: string): () => void {
    this.updateState({hostIds: [...this.getState().hostIds, hostId]});
    return () => this.updateState({hostIds: this.getState().hostIds.filter(id => id !== hostId)});
  }

  getRequest(hostId: string): ConfirmationRequest | null {
    const {hostIds, request} = this.getState();
    return hostIds.at(-1) === hostId ? request : null;
  }

  setRequest(request: ConfirmationRequest | null): void {
    this.updateState({request});
  }
}

export const confirmationStore = new ConfirmationStore({request: null, hostIds: []});

/** Shows a dialog and resolves with whether the user confirmed. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  confirmationStore.getState().request?.resolve(false);
  return new Promise(resolvePromise => {
    const resolve = (isConfirmed: boolean) => {
      confirmationStore.setRequest(null);
      resolvePromise(isConfirmed);
    };
    confirmationStore.setRequest({...options, resolve});
  });
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'What you entered here won’t be saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
