import {act, screen} from '@testing-library/react-native';
import {pressControl} from '../../support/renderApp';
import {openPage, openWebTab, submitAddress} from '../../support/webTab';

function getAddressButton() {
  return screen.getByRole('button', {name: /^Web address:/});
}

async function setConnection({networkState}, isConnected) {
  await act(() => networkState.setState({isConnected}));
}

async function failLoad({webBrowser}, reason, url) {
  await act(() => webBrowser.getViewProps().onFailure(reason, url));
}

describe('the address bar', () => {
  it('explains text that is not an address, and keeps it', async () => {
    await openWebTab();

    await submitAddress('cat videos');

    expect(screen.getByText(/That isn't a web address/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Web address')).toHaveDisplayValue(
      'cat videos',
    );
  });

  it('shows the host of the visible page until the next one commits', async () => {
    const {webBrowser} = await openPage();
    await pressControl(/^Web address:/);

    await submitAddress('bank.example');
    expect(getAddressButton()).toHaveAccessibleName(
      'Web address: films.example',
    );

    await act(() => webBrowser.commitPage());
    expect(getAddressButton()).toHaveAccessibleName(
      'Web address: bank.example',
    );
  });

  it('marks an http page as not secure', async () => {
    const {webBrowser} = await openPage();

    await act(() => webBrowser.commitPage({url: 'http://films.example/'}));

    expect(getAddressButton()).toHaveAccessibleName(/not secure$/);
  });

  it('reloads the visible page when its address is submitted again', async () => {
    const {webBrowser} = await openPage();
    await pressControl(/^Web address:/);

    await submitAddress('films.example');

    expect(webBrowser.handle.reloadPage).toHaveBeenCalledTimes(1);
  });

  it('leads back to the start page', async () => {
    await openPage();

    await pressControl(/^Web address:/);
    await pressControl('Start page');

    expect(screen.getByText('Try a haptic page')).toBeOnTheScreen();
  });
});

describe('the toolbar', () => {
  it.each([
    ['Back', 'goBack'],
    ['Forward', 'goForward'],
    ['Reload', 'reloadPage'],
  ])('passes %s to the web view', async (label, methodName) => {
    const {webBrowser} = await openPage();
    await act(() =>
      webBrowser.commitPage({canGoBack: true, canGoForward: true}),
    );

    await pressControl(label);

    expect(webBrowser.handle[methodName]).toHaveBeenCalledTimes(1);
  });

  it('shows the progress of a load', async () => {
    const {webBrowser} = await openPage();

    await act(() => webBrowser.getViewProps().onLoadProgress(0.4));

    expect(
      screen.getByRole('progressbar', {name: 'Loading page'}),
    ).toHaveAccessibilityValue({now: 40});
  });

  it('stops a load', async () => {
    const {webBrowser} = await openWebTab();
    await submitAddress('films.example');

    await pressControl('Stop loading');

    expect(webBrowser.handle.stopLoading).toHaveBeenCalledTimes(1);
  });

  it('starts a first load again after it was stopped', async () => {
    await openWebTab();
    await submitAddress('films.example');
    await pressControl('Stop loading');

    await pressControl('Reload');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });
});

it("returns from the first page to the start page on Android's back button", async () => {
  const platform = await openPage();

  await act(() => platform.pressBackButton());

  expect(screen.getByText('Try a haptic page')).toBeOnTheScreen();
});

it("only closes the address editor on Android's back button, also after a tab change", async () => {
  const platform = await openPage();
  await pressControl(/^Web address:/);
  await pressControl('Library', 'tab');
  await pressControl('Web', 'tab');

  await act(() => platform.pressBackButton());

  expect(getAddressButton()).toBeOnTheScreen();
});

it("only leaves full screen on Android's back button during a full-screen video", async () => {
  const {webBrowser, pressBackButton} = await openPage();
  await act(() => webBrowser.reportDocumentState({isFullScreen: true}));

  await act(() => pressBackButton());

  expect(webBrowser.handle.sendCommand).toHaveBeenLastCalledWith({
    type: 'exitFullScreen',
  });
  expect(screen.getByTestId('browser-view')).toBeOnTheScreen();
});

describe('a link', () => {
  it('to a new window opens in the same view', async () => {
    const {webBrowser} = await openPage();

    await act(() =>
      webBrowser.getViewProps().onUnhandledLink('https://trailers.example/'),
    );

    expect(webBrowser.getViewProps().request).toEqual({
      url: 'https://trailers.example/',
    });
  });

  it('to another app is refused with a message', async () => {
    const {webBrowser} = await openPage();

    await act(() => webBrowser.getViewProps().onUnhandledLink('tel:123'));

    expect(webBrowser.getViewProps().request).toEqual({
      url: 'https://films.example/',
    });
    expect(screen.getByText("This link can't be opened.")).toBeOnTheScreen();
  });
});

describe('a failed page', () => {
  it.each([
    ['unreachable', "This page didn't load"],
    ['insecure', "This site isn't secure"],
    ['crashed', 'This page stopped working'],
  ])('explains the reason %s', async (reason, expectedTitle) => {
    await failLoad(await openPage(), reason, 'https://films.example/');

    expect(
      screen.getByRole('heading', {name: expectedTitle}),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Try again', 'https://trailers.example/'],
    ['Back', 'https://films.example/'],
  ])('on %s loads %s', async (label, expectedUrl) => {
    const platform = await openPage();
    await failLoad(platform, 'unreachable', 'https://trailers.example/');

    await pressControl(label);

    expect(screen.getByTestId('browser-view')).toBeOnTheScreen();
    expect(platform.webBrowser.getViewProps().request).toEqual({
      url: expectedUrl,
    });
  });

  it('keeps Back working when Android then commits its own error page', async () => {
    const {webBrowser} = await openPage();
    const url = 'https://trailers.example/';
    await act(() => {
      webBrowser.getViewProps().onFailure('unreachable', url);
      webBrowser.commitPage({url, canGoBack: true});
    });

    await pressControl('Back');

    expect(getAddressButton()).toHaveAccessibleName(
      'Web address: films.example',
    );
  });
});

describe('without a connection', () => {
  it('shows "No connection" instead of a new page', async () => {
    await setConnection(await openWebTab(), false);

    await submitAddress('films.example');

    expect(
      screen.getByRole('heading', {name: 'No connection'}),
    ).toBeOnTheScreen();
  });

  it('loads that page when the connection returns', async () => {
    const platform = await openWebTab();
    await setConnection(platform, false);
    await submitAddress('films.example');

    await setConnection(platform, true);

    expect(platform.webBrowser.getViewProps().request).toEqual({
      url: 'https://films.example/',
    });
  });

  it('keeps a loaded page, beneath a notice', async () => {
    await setConnection(await openPage(), false);

    expect(screen.getByTestId('browser-view')).toBeOnTheScreen();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  it('opens the demo page', async () => {
    const platform = await openWebTab();
    await setConnection(platform, false);

    await pressControl('Try a haptic page');

    expect(platform.webBrowser.getViewProps().request.html).toContain(
      '<title>Night tide</title>',
    );
  });
});
