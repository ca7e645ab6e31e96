import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, pressControl, renderApp} from './renderApp';

/** A minute of steady rumble and buzz, with taps at 1 s and 30 s. */
export const TRACK_TEXT = JSON.stringify({
  version: 1,
  durationMs: 60000,
  rumble: [0, 60000].map(t => ({t, i: 1})),
  buzz: [0, 60000].map(t => ({t, i: 0.8})),
  events: [1000, 30000].map(t => ({t, s: 1})),
});

export function getHapticsSwitch() {
  return screen.getByRole('switch', {name: 'Haptics'});
}

export async function submitAddress(text) {
  await fireEvent.changeText(screen.getByLabelText('Web address'), text);
  await fireEvent(screen.getByLabelText('Web address'), 'submitEditing');
}

export async function openWebTab(fakePlatform?) {
  const platform = await renderApp(fakePlatform);
  await pressControl('Web', 'tab');
  await advanceTime(500);
  return platform;
}

/** Opens "Night tide" at https://films.example/. */
export async function openPage() {
  const platform = await openWebTab();
  await submitAddress('films.example');
  await act(() => {
    platform.webBrowser.commitPage();
    platform.webBrowser.reportDocumentState({title: 'Night tide'});
  });
  return platform;
}

export async function openPageWithTrack() {
  const platform = await openPage();
  await act(() => platform.webBrowser.declareTrack(TRACK_TEXT));
  return platform;
}

export async function openVibratingPage() {
  const platform = await openPageWithTrack();
  await pressControl('Turn on haptics');
  await act(() => platform.webBrowser.playMedia());
  await advanceTime(500);
  return platform;
}
