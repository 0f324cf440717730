import type { Unsubscribe } from '../src/services/ports';

export class Emitter<Value = void> {
    private readonly listeners = new Set<(value: Value) => void>();

    subscribe(listener: (value: Value) => void): Unsubscribe {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    }

    emit(value: Value): void {
        [...this.listeners].forEach((listener) => listener(value));
    }
}
