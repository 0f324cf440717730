import { printAsync, printToFileAsync } from 'expo-print';

import { printing } from './system';

jest.mock('expo-print', () => ({
    printAsync: jest.fn(),
    printToFileAsync: jest.fn(async () => ({ uri: 'file:///cards.pdf' })),
}));

function createCodedError(code) {
    return Object.assign(new Error(code), { code });
}

test('prints the HTML as an A4 PDF', async () => {
    await printing.printHtml('<p>K7P2QX</p>');

    expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>K7P2QX</p>', width: 595, height: 842 });
    expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cards.pdf' });
});

test('closing the print dialog is no error', async () => {
    printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

    await expect(printing.printHtml('')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
    printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

    await expect(printing.printHtml('')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
