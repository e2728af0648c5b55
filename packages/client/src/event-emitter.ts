import type { Unsubscribe } from "./adapters";

/** `Events` maps each event type to its payload. */
export class EventEmitter<Events> {
  private readonly listeners: {
    [Type in keyof Events]?: Set<(payload: Events[Type]) => void>;
  } = {};

  subscribe<Type extends keyof Events>(
    type: Type,
    listener: (payload: Events[Type]) => void
  ): Unsubscribe {
    const listeners = (this.listeners[type] ??= new Set());
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  emit<Type extends keyof Events>(type: Type, payload: Events[Type]): void {
    for (const listener of [...(this.listeners[type] ?? [])]) listener(payload);
  }
}
