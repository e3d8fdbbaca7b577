import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { FILE_TOO_LARGE } from '@/domain/schemas/list';
import { openCounter, see, tap } from './counter';

const { disk } = jest.requireMock('expo-file-system');

/** Opens Import, export, on a server that answers both. Answers with the files that it was sent. */
async function openLists() {
  await openCounter();
  const [otherCalls, uploads] = [globalThis.fetch, []];
  globalThis.fetch = async (url, init) => {
    if (!/\/(im|ex)port\b/.test(url)) return otherCalls(url, init);
    if (init.body) uploads.push(Buffer.from(init.body).toString());
    return {
      ok: true,
      headers: new Map([
        ['x-server-time', '2027-01-12T10:00:00.000Z'],
        ['content-type', init.body ? 'application/json' : 'text/csv'],
      ]),
      json: async () => ({ columns: [{ title: 'Item', field: 'name', samples: ['Pâté'] }] }),
      text: async () => 'Name\r\nZoë',
    };
  };
  await tap('Settings', 'Import, export');
  return uploads;
}

const picked = (size) => ({ assets: [{ name: 'list.csv', size, uri: 'file:///list.csv' }] });

test('after a cancel, a failure and a file that is too large, a picked file’s bytes are sent', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  disk.set('file:///list.csv', 'Item\nPâté');
  getDocumentAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockRejectedValueOnce(new Error('No provider'))
    .mockResolvedValueOnce(picked(11_000_000))
    .mockResolvedValueOnce(picked(11));
  const uploads = await openLists();
  await tap('Bring in a list', 'Choose a file', 'Choose a file');
  await see('That didn’t work. Please try again.');
  await tap('Choose a file');
  await see(FILE_TOO_LARGE);
  await tap('Choose a file');
  await see('These are right');
  expect(uploads).toEqual(['Item\nPâté']);
});

test('a picker that never answers can be left', async () => {
  getDocumentAsync.mockReturnValue(new Promise(() => undefined));
  await openLists();
  await tap('Bring in a list', 'Choose a file', 'Back');
  await see('Export members');
});

test('an export reaches the share sheet as a CSV file for Excel, and a failure can be retried', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  shareAsync.mockRejectedValueOnce(new Error('Busy'));
  await openLists();
  await tap('Export members');
  await see('That didn’t work. Please try again.');
  await tap('Export members');
  expect(shareAsync.mock.calls.map(([uri, { mimeType }]) => [disk.get(uri), mimeType])).toEqual(
    Array(2).fill(['\ufeffName\r\nZoë', 'text/csv']),
  );
});
