export class Listeners<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get isEmpty(): boolean {
    return this.listeners.size === 0;
  }

  readonly add = (listener: (value: Value) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  readonly emit = (value: Value): void => {
    for (const listener of [...this.listeners]) listener(value);
  };
}
