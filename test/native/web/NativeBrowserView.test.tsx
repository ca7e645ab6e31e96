import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {NativeBrowserView} from '@/native/web/NativeBrowserView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const PAGE_URL = 'https://films.example/';

async function renderView(request = {url: PAGE_URL}) {
  const events = {
    onLocationChange: jest.fn(),
    onFailure: jest.fn(),
    onUnhandledLink: jest.fn(),
  };
  await render(<NativeBrowserView request={request} {...events} />);
  return {...events, webView: screen.root.props};
}

afterEach(() => jest.restoreAllMocks());

it('marks the user agent', async () => {
  const {webView} = await renderView();

  expect(webView.applicationNameForUserAgent).toMatch(/^Tunefelt\/[\d.]+$/);
});

it.each([
  [{url: 'https://films.example/next', isTopFrame: true}, true],
  [{url: 'http://films.example/'}, true],
  [{url: 'about:srcdoc', isTopFrame: false}, true],
  [{url: 'data:text/html,hello', isTopFrame: true}, false],
  [{url: 'file:///data/media.mp4', isTopFrame: false}, false],
  [{url: 'intent://scan'}, false],
  [{url: 'tel:123', isTopFrame: true}, false],
])('answers the load request %j with %s', async (loadRequest, isAllowed) => {
  const {webView} = await renderView();

  expect(webView.onShouldStartLoadWithRequest(loadRequest)).toBe(isAllowed);
});

it('does not report the host of a load that never replaced the page', async () => {
  const {webView, onLocationChange} = await renderView();
  webView.onLoadStart({nativeEvent: {url: PAGE_URL}});

  webView.onLoad({nativeEvent: {url: 'https://bank.example/'}});

  expect(onLocationChange).toHaveBeenLastCalledWith({url: PAGE_URL});
});

it('reports single-page navigation on iOS after a redirect', async () => {
  const {webView, onLocationChange} = await renderView();
  const url = 'https://www.films.example/next';

  webView.onLoadStart({nativeEvent: {url: 'https://www.films.example/'}});
  webView.onLoad({nativeEvent: {url}});

  expect(onLocationChange).toHaveBeenLastCalledWith({url});
});

it('reports inline HTML under its own URL', async () => {
  const {webView, onLocationChange} = await renderView({
    url: PAGE_URL,
    html: '<p>',
  });

  webView.onLoadStart({nativeEvent: {url: 'about:blank'}});

  expect(onLocationChange).toHaveBeenCalledWith({url: PAGE_URL});
});

it('reports the URL that failed on iOS, not that of the previous page', async () => {
  const {webView, onFailure} = await renderView();
  const url = 'https://trailers.example/';

  webView.onShouldStartLoadWithRequest({url, isTopFrame: true});
  webView.onError({nativeEvent: {url: PAGE_URL, code: -1003, description: ''}});

  expect(onFailure).toHaveBeenCalledWith('unreachable', url);
});

describe('on Android', () => {
  const LINK_URL = 'https://trailers.example/';

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('reports the URL that failed, not that of an earlier link', async () => {
    const {webView, onFailure} = await renderView();

    webView.onShouldStartLoadWithRequest({url: LINK_URL});
    webView.onError({nativeEvent: {url: PAGE_URL, code: -2, description: ''}});

    expect(onFailure).toHaveBeenCalledWith('unreachable', PAGE_URL);
  });

  it('does not report a stopped first load as a page', async () => {
    const {webView, onLocationChange} = await renderView();

    webView.onLoad({nativeEvent: {url: PAGE_URL}});

    expect(onLocationChange).not.toHaveBeenCalled();
  });

  it("keeps the page's URL after a stopped load on the same site", async () => {
    const {webView, onLocationChange} = await renderView();
    webView.onLoadStart({nativeEvent: {url: PAGE_URL}});

    webView.onLoad({nativeEvent: {url: `${PAGE_URL}next`}});

    expect(onLocationChange).toHaveBeenLastCalledWith({url: PAGE_URL});
  });

  it('reports the bad certificate of a link', async () => {
    const {webView, onFailure} = await renderView();

    webView.onShouldStartLoadWithRequest({url: LINK_URL});
    webView.onLoadSubResourceError({nativeEvent: {url: LINK_URL}});

    expect(onFailure).toHaveBeenCalledWith('insecure', LINK_URL);
  });

  it('ignores the bad certificate of an image', async () => {
    const {webView, onFailure} = await renderView();

    webView.onLoadSubResourceError({nativeEvent: {url: `${LINK_URL}a.png`}});

    expect(onFailure).not.toHaveBeenCalled();
  });
});

it.each([
  {code: -1202, description: 'Le certificat de ce serveur est invalide.'},
  {code: 1, description: 'SSL error: The certificate has expired'},
])('reports the error $code as insecure', async error => {
  const {webView, onFailure} = await renderView();

  webView.onError({nativeEvent: {url: PAGE_URL, ...error}});

  expect(onFailure).toHaveBeenCalledWith('insecure', PAGE_URL);
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as a crash',
  async eventName => {
    const {webView, onFailure} = await renderView();

    webView[eventName]();

    expect(onFailure).toHaveBeenCalledWith('crashed', PAGE_URL);
  },
);
