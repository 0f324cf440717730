import { createContext, use, type Context } from 'react';

/** Returns a context and a hook that reads it, and that throws outside a provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
    const context = createContext<Value | null>(null);

    function useRequiredContext(): Value {
        const value = use(context);
        if (value === null) {
            throw new Error(`${name} was read outside its provider`);
        }
        return value;
    }

    return [context, useRequiredContext];
}
