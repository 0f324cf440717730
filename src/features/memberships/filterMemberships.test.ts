import { filterMemberships } from './filterMemberships';

const NAMES = ['Anna', 'Anna 2', 'José', 'Oma Strauß', 'Işıl', 'Мария', '李小龙', "D'Arcy"];

test.each([
    ['ANN', ['Anna', 'Anna 2']],
    ['  anna   2 ', ['Anna 2']],
    ['jose', ['José']],
    ['strauss oma', ['Oma Strauß']],
    ['isil', ['Işıl']],
    ['мар', ['Мария']],
    ['小龙', ['李小龙']],
    ['d’arcy', ["D'Arcy"]],
    ['.*', []],
    ['', NAMES],
])('"%s" finds %j', (searchText, expectedNames) => {
    const members = NAMES.map((displayName) => ({ displayName }));

    const matches = filterMemberships(members, searchText);

    expect(matches.map(({ displayName }) => displayName)).toEqual(expectedNames);
});
