import { runInNewContext } from 'node:vm';
import { fireEvent, render, screen } from '@testing-library/react-native';
import DocumentView from '../../src/services/DocumentView';
import { dataUri } from '../mocks/cards';
import { injectJavaScript } from '../mocks/webView';

const pages = [dataUri('/page-1'), dataUri('/page-2')];
const label = `Card of "O'BRIEN" </script>`;
const webView = () => screen.getByLabelText(label);

function runLastScript() {
  const document = {
    documentElement: { clientWidth: 400, clientHeight: 600 },
    body: { style: {} },
    images: [{}],
  };
  const window = { scrollX: 0, scrollY: 0, scrollTo: jest.fn() };
  runInNewContext(injectJavaScript.mock.lastCall[0], { document, window });
  return { document, window };
}

test('shows the pages in order, with no network and no way out', () => {
  render(<DocumentView pages={pages} label={label} />);
  const { source, onShouldStartLoadWithRequest: mayLoad, originWhitelist } = webView().props;
  expect([...source.html.matchAll(/<img src="(.*?)">/g)].map(([, uri]) => uri)).toEqual(pages);
  expect(source.html).toContain("default-src 'none'; img-src data:");
  expect(originWhitelist).toEqual(['*']);
  expect(mayLoad({ url: 'about:blank' })).toBe(true);
  expect(mayLoad({ url: 'https://example.com/' })).toBe(false);
});

test('zooms about the middle without reloading', () => {
  render(<DocumentView pages={pages} zoom={1} label={label} />);
  const { source } = webView().props;
  screen.rerender(<DocumentView pages={pages} zoom={2} label={label} />);
  const { document, window } = runLastScript();
  expect(document.body.style.width).toBe('200%');
  expect(window.scrollTo).toHaveBeenCalledWith(200, 300);
  expect(webView().props.source).toBe(source);
});

test('a page that loads late still gets its zoom and its name', () => {
  render(<DocumentView pages={pages} zoom={3} label={label} />);
  injectJavaScript.mockClear();
  fireEvent(webView(), 'loadEnd');
  const { document } = runLastScript();
  expect(document.body.style.width).toBe('300%');
  expect(document.images[0].alt).toBe(label);
});
