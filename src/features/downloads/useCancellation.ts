import { useEffect, useRef } from 'react';

export interface Cancellation {
    /** Cancels the previous operation and returns the signal for the next. */
    createSignal(): AbortSignal;
    cancelOperation(): void;
}

/** Lets one operation run at a time, and cancels it when the component unmounts. */
export function useCancellation(): Cancellation {
    const controller = useRef<AbortController | null>(null);

    useEffect(() => () => controller.current?.abort(), []);

    function createSignal(): AbortSignal {
        controller.current?.abort();
        controller.current = new AbortController();
        return controller.current.signal;
    }

    return { createSignal, cancelOperation: () => controller.current?.abort() };
}
