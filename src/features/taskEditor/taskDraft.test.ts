import {
    createOwnTaskDraft,
    isHintTooLong,
    serializeNewTask,
    validateCustomWindow,
    validateTaskTitle,
} from './taskDraft';

test.each([
    ['two characters between spaces', ' ab ', 'titleTooShort'],
    ['three characters', 'abc', null],
    ['80 emoji', '🎉'.repeat(80), null],
    ['81 characters', 'a'.repeat(81), 'titleTooLong'],
])('validateTaskTitle: %s', (_description, title, expectedError) => {
    expect(validateTaskTitle(title)).toBe(expectedError);
});

test.each([
    [200, false],
    [201, true],
])('isHintTooLong: %i characters', (length, expected) => {
    expect(isHintTooLong('a'.repeat(length))).toBe(expected);
});

test.each([
    ['the whole event', 100, 200, null],
    ['an empty window', 150, 150, 'closesBeforeOpening'],
    ['an opening before the start', 99, 150, 'outsideEvent'],
    ['a closing after the end', 150, 201, 'outsideEvent'],
])('validateCustomWindow: %s', (_description, start, end, expectedError) => {
    expect(validateCustomWindow({ start, end }, { start: 100, end: 200 })).toBe(expectedError);
});

test('pasted control characters, which the server refuses, are sent as spaces', () => {
    const task = { ...createOwnTaskDraft('id'), title: 'The\u0002cake\u0007', hint: 'Be\u007Fquick\r\nand smile' };

    expect(serializeNewTask(task)).toMatchObject({ title: 'The cake', hint: 'Be quick\nand smile' });
});

test('a blank hint is sent as null', () => {
    expect(serializeNewTask({ ...createOwnTaskDraft('id'), title: 'Cake', hint: ' \n' }).hint).toBeNull();
});
