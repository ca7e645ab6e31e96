import {act, screen} from '@testing-library/react-native';
import {advanceTime, pressControl} from '../support/renderApp';
import {getHapticsSwitch, openPage, TRACK_TEXT} from '../support/webTab';

it('offers the haptics of a page, then glows and vibrates once the switch is on', async () => {
  const {webBrowser, hapticEngine} = await openPage();

  await act(() => webBrowser.declareTrack(TRACK_TEXT));
  await act(() => webBrowser.playMedia());
  await advanceTime(500);

  expect(
    screen.getByRole('button', {name: 'Turn on haptics'}),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('haptics-glow')).toBeNull();
  expect(hapticEngine.getPlayedEvents()).toEqual([]);

  await pressControl('Haptics', 'switch');
  await advanceTime(50);

  expect(getHapticsSwitch()).toBeChecked();
  expect(screen.getByTestId('haptics-glow')).toBeOnTheScreen();
  expect(hapticEngine.isVibrating()).toBe(true);
});
