import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import MrzCamera from '../src/services/scanner/MrzCamera';
import { requestCameraPermission } from '../src/services/scanner/permission';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('../src/generated/scannerPage', () => '<p>page</p>', { virtual: true });

function mount() {
  const handlers = { onRead: jest.fn(), onError: jest.fn() };
  render(<MrzCamera {...handlers} />);
  return handlers;
}

const pageSays = (message) =>
  fireEvent(screen.root, 'message', { nativeEvent: { data: JSON.stringify(message) } });

test('loads the page on a secure origin, where its camera can play inline', () => {
  mount();
  expect(screen.root.props).toMatchObject({
    source: { html: '<p>page</p>', baseUrl: 'https://localhost/' },
    allowsInlineMediaPlayback: true,
    mediaPlaybackRequiresUserAction: false,
    mediaCapturePermissionGrantType: 'grant',
  });
});

test('passes on the lines that the page read', () => {
  const { onRead, onError } = mount();
  pageSays({ lines: ['first', 'second'] });
  expect(onRead.mock.calls).toEqual([[['first', 'second']]]);
  expect(onError).not.toHaveBeenCalled();
});

test('passes on a refusal', () => {
  const { onRead, onError } = mount();
  pageSays({ reason: 'denied' });
  expect(onError.mock.calls).toEqual([['denied']]);
  expect(onRead).not.toHaveBeenCalled();
});

test.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'the camera is unavailable after the WebView reports %s',
  (event) => {
    const { onError } = mount();
    fireEvent(screen.root, event, { nativeEvent: {} });
    expect(onError.mock.calls).toEqual([['unavailable']]);
  },
);

test.each([true, false])('the permission prompt answers %s', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await requestCameraPermission()).toBe(granted);
});
