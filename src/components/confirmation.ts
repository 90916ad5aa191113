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
let state: {request: ConfirmationRequest | null; hostIds: string[]} = {request: null, hostIds: []};
const listeners = new Set<() => void>();

function updateState(changes: Partial<typeof state>): void {
  state = {...state, ...changes};
  listeners.forEach(listener => listener());
}

export function subscribeToConfirmations(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function registerConfirmationHost(hostId: string): () => void {
  updateState({hostIds: [...state.hostIds, hostId]});
  return () => updateState({hostIds: state.hostIds.filter(id => id !== hostId)});
}

export function getConfirmationRequest(hostId: string): ConfirmationRequest | null {
  return state.hostIds.at(-1) === hostId ? state.request : null;
}

/** Shows a dialog and resolves with whether the user confirmed. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  state.request?.resolve(false);
  return new Promise(resolvePromise => {
    const resolve = (isConfirmed: boolean) => {
      updateState({request: null});
      resolvePromise(isConfirmed);
    };
    updateState({request: {...options, resolve}});
  });
}
