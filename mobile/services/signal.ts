/** Tells its listeners when something happens. */
export class Signal<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  /** Answers the function that stops listening. */
  listen(listener: (event: Event) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(event: Event): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
