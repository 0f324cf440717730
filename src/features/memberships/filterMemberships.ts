const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Upper case, because it also maps "ß" to "SS", and both Greek sigmas and the dotless "ı" to one letter each. */
function normalizeName(name: string): string {
    return name.normalize('NFKD').replace(COMBINING_ACCENTS, '').replace(/[‘’]/g, "'").toUpperCase();
}

/** Keeps the members whose name contains every word of `searchText`, ignoring case and accents. */
export function filterMemberships<Member extends { displayName: string }>(
    members: Member[],
    searchText: string,
): Member[] {
    const words = normalizeName(searchText).split(/\s+/);
    return members.filter(({ displayName }) => {
        const name = normalizeName(displayName);
        return words.every((word) => name.includes(word));
    });
}
