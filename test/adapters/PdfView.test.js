// The library's own component runs here; only its native view and file access are mocked.
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Image, Platform} from 'react-native';

import PdfView from '../../adapters/PdfView';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {CacheDir: '/cache'},
    stat: () => Promise.reject(new Error('ENOENT')),
    unlink: async () => {},
  },
}));
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
  __esModule: true,
  default: 'RNPDFPdfView',
}));

async function renderPdf() {
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockImplementation((source) => source);
  const handlers = {
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onScaleChange: jest.fn(),
    onError: jest.fn(),
  };
  render(
    <PdfView
      uri="file:///documents/lesson.pdf"
      initialPage={2}
      initialScale={2.5}
      maxScale={5}
      label="דף הלימוד"
      {...handlers}
    />,
  );
  const nativeView = await screen.findByLabelText('דף הלימוד');
  const emitMessage = (message) =>
    fireEvent(nativeView, 'change', {nativeEvent: {message}});
  return {...handlers, nativeView, emitMessage};
}

afterEach(() => jest.restoreAllMocks());

test('the native view verifies certificates, scrolls vertically and opens at the page and zoom', async () => {
  const {nativeView} = await renderPdf();

  expect(nativeView.props).toMatchObject({
    path: '/documents/lesson.pdf',
    trustAllCerts: false,
    page: 2,
    scale: 2.5,
    fitPolicy: 0,
  });
  expect(nativeView.props.horizontal).toBeFalsy();
  expect(nativeView.props.enableRTL).toBeFalsy();
});

test.each([
  ['loadComplete|3|595|842|[]', 'onLoad', 3],
  ['pageChanged|2|3', 'onPageChange', 2],
  ['error|Load pdf failed', 'onError', new Error('Load pdf failed')],
])('the native message %s calls %s', async (message, handlerName, expected) => {
  const view = await renderPdf();

  view.emitMessage(message);

  expect(view[handlerName].mock.calls).toEqual([[expected]]);
});

test.each([
  ['ios', 'scaleChanged|5'],
  ['android', 'scaleChanged|2'],
])('on %s, doubling a zoom of 2.5 reports 5', async (platform, message) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const {emitMessage, onScaleChange} = await renderPdf();

  emitMessage(message);

  expect(onScaleChange).toHaveBeenCalledWith(5);
});
