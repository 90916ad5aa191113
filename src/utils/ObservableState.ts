/** State kept outside Redux, in the shape that `useSyncExternalStore` reads. */
export class ObservableState<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  readonly getState = (): State => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  hasSubscribers(): boolean {
    return this.listeners.size > 0;
  }

  protected updateState(changes: Partial<State>): void {
    this.state = {...this.state, ...changes};
    this.listeners.forEach(listener => listener());
  }
}
