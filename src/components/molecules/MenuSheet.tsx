import { useRef } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type MenuItem = Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'destructive' | 'disabled'> & {
    /** Called after the sheet has closed, so it may open a picker, a share sheet or another sheet. */
    onSelect(): void;
};

export interface MenuSheetProps {
    visible: boolean;
    title: string;
    description?: string;
    items: MenuItem[];
    onClose(): void;
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
    const pendingAction = useRef<(() => void) | null>(null);

    function selectItem(action: () => void) {
        pendingAction.current = action;
        sheetProps.onClose();
    }

    function runPendingAction() {
        pendingAction.current?.();
        pendingAction.current = null;
    }

    return (
        <Sheet {...sheetProps} onClosed={runPendingAction}>
            <View>
                {items.map(({ onSelect, ...rowProps }, index) => (
                    <ListRow
                        key={rowProps.title}
                        {...rowProps}
                        hasDivider={index < items.length - 1}
                        onPress={() => selectItem(onSelect)}
                    />
                ))}
            </View>
        </Sheet>
    );
}
