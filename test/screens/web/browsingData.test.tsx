import {screen} from '@testing-library/react-native';
import {finishTransition, pressControl} from '../../support/renderApp';
import {openPage} from '../../support/webTab';

async function clearBrowsingData() {
  await pressControl('Settings', 'tab');
  await pressControl('Clear browsing data');
  await pressControl('Clear');
  await finishTransition();
}

it('clears browsing data from Settings', async () => {
  const {webBrowser} = await openPage();

  await clearBrowsingData();

  expect(webBrowser.clearBrowsingData).toHaveBeenCalledTimes(1);
});

it('closes the open page', async () => {
  await openPage();

  await clearBrowsingData();
  await pressControl('Web', 'tab');

  expect(screen.getByText('Try a haptic page')).toBeOnTheScreen();
});

it('shows a failure', async () => {
  const {webBrowser} = await openPage();
  webBrowser.clearBrowsingData.mockRejectedValue(new Error('unavailable'));

  await clearBrowsingData();

  expect(
    screen.getByText("Browsing data couldn't be cleared."),
  ).toBeOnTheScreen();
});
