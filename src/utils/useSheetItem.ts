import { useState } from 'react';

export interface SheetItem<Item> {
    /** Kept after `close`, so that the sheet has its text while it slides away. */
    item: Item | undefined;
    /** Changes with each `open`. As the sheet's `key`, it discards the previous input and error. */
    key: number;
    visible: boolean;
    open(item: Item): void;
    close(): void;
}

/** The state of one sheet that serves every item of a list. */
export function useSheetItem<Item>(): SheetItem<Item> {
    const [state, setState] = useState<Omit<SheetItem<Item>, 'open' | 'close'>>({
        item: undefined,
        key: 0,
        visible: false,
    });

    return {
        ...state,
        open: (item) => setState(({ key }) => ({ item, key: key + 1, visible: true })),
        close: () => setState((previous) => ({ ...previous, visible: false })),
    };
}
