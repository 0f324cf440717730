import { getPhotoFileName } from './photoFileName';

function getName(title, authorName, id = '00000000-0000-4000-8000-00001f0c9a2e') {
    return getPhotoFileName({ tasks: [{ id: 'task', title }] }, { id, taskId: 'task', authorName });
}

test('names the task and the author', () => {
    expect(getName('The first dance', 'Marie')).toBe('The-first-dance_Marie_1f0c9a2e.jpg');
});

test('keeps letters of any script', () => {
    expect(getName('Grüße', 'हिन्दी')).toBe('Grüße_हिन्दी_1f0c9a2e.jpg');
});

test.each(['../../etc', '.hidden', '<b>"x"</b>', 'a\nb', 'a\\b:c', '100%?#.png'])(
    'the text %j forms no path, extension or escape',
    (text) => {
        expect(getName(text, text)).toMatch(/^[a-z0-9][\w-]*\.jpg$/);
    },
);

test('omits a title that has only emoji', () => {
    expect(getName('🎉🎉🎉', 'Marie')).toBe('Marie_1f0c9a2e.jpg');
});

test('the longest title and nickname fit into 255 bytes', () => {
    expect(Buffer.byteLength(getName('𠮷'.repeat(80), '𠮷'.repeat(28)))).toBeLessThanOrEqual(255);
});
