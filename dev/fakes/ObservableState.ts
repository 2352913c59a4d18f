/** An immutable state object with change listeners. */
export class ObservableState<State extends object> {
  state: State;
  private readonly listeners = new Set<() => void>();

  constructor(initialState: State) {
    this.state = initialState;
  }

  updateState(changes: Partial<State>): void {
    this.state = { ...this.state, ...changes };
    [...this.listeners].forEach(listener => listener());
  }

  /** Returns the function that removes `listener`. */
  readonly addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  observeField<Key extends keyof State>(
    key: Key,
    listener: (value: State[Key]) => void,
  ): () => void {
    let lastValue = this.state[key];
    return this.addListener(() => {
      if (this.state[key] !== lastValue) {
        lastValue = this.state[key];
        listener(lastValue);
      }
    });
  }
}
