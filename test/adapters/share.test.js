// The library's own JavaScript runs here; only its native module is mocked.
import {writeFile} from '@dr.pogodin/react-native-fs';

import share from '../../adapters/share';

const mockOpen = jest.fn(async () => ({success: true}));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const shareModule = {
    getConstants: () => ({}),
    open: (options) => mockOpen(options),
  };
  return {
    ...registry,
    getEnforcing: (name) =>
      name === 'RNShare' ? shareModule : registry.getEnforcing(name),
  };
});

test.each([
  ['https://example.org/learn', 'תמורה כ״א\nhttps://example.org/learn'],
  [undefined, 'תמורה כ״א'],
])('text with the url %s is sent as one message', async (url, message) => {
  await share.shareText({title: 'שיעור', message: 'תמורה כ״א', url});

  expect(mockOpen.mock.calls[0][0]).toMatchObject({title: 'שיעור', message});
});

test('dismissing the sheet is not an error', async () => {
  mockOpen.mockResolvedValueOnce({success: false});

  await expect(share.shareText({message: 'שיעור'})).resolves.toBeUndefined();
});

test('a file is written to the cache directory and shared by its URL', async () => {
  await share.shareFile({
    fileName: 'history.csv',
    mimeType: 'text/csv',
    text: 'תמורה',
  });

  expect(writeFile).toHaveBeenCalledWith('/cache/history.csv', 'תמורה', 'utf8');
  expect(mockOpen.mock.calls[0][0]).toMatchObject({
    urls: ['file:///cache/history.csv'],
    type: 'text/csv',
  });
});
