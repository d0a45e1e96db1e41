import { EventEmitter } from 'node:events';

export class NativeEvents<Events> {
  private readonly emitter = new EventEmitter();

  addListener = <Name extends keyof Events & string>(
    name: Name,
    listener: (event: Events[Name]) => void,
  ): { remove: () => void } => {
    this.emitter.on(name, listener);
    return { remove: () => this.emitter.off(name, listener) };
  };

  isHeard(name: keyof Events & string): boolean {
    return this.emitter.listenerCount(name) > 0;
  }

  /** Reaches JavaScript later, and is lost if nothing listens by then. */
  emit<Name extends keyof Events & string>(name: Name, event: Events[Name]): void {
    void Promise.resolve().then(() => this.emitter.emit(name, event));
  }
}
