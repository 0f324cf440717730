/** The pager gets a slot for at most this many photos on each side of the one that it opened on. */
export const WINDOW_RADIUS = 25;

function createPageWindow(photoIds: string[], selectedIndex: number): string[] {
    return photoIds.slice(Math.max(0, selectedIndex - WINDOW_RADIUS), selectedIndex + WINDOW_RADIUS + 1);
}

/**
 * Returns the ids that the pager has slots for. A native pager addresses its pages by index and must be mounted anew
 * when they change, so `previousWindow` is kept for as long as it has the selected photo between its true neighbours.
 */
export function getPageWindow(photoIds: string[], selectedIndex: number, previousWindow: string[] = []): string[] {
    const slotIndex = previousWindow.findIndex((id) => id === photoIds[selectedIndex]);
    const isUsable =
        slotIndex !== -1 &&
        [-1, 1].every((offset) => previousWindow[slotIndex + offset] === photoIds[selectedIndex + offset]);
    return isUsable ? previousWindow : createPageWindow(photoIds, selectedIndex);
}
