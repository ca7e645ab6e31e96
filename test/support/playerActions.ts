import {screen} from '@testing-library/react-native';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {buildAnalysisBytes} from './buildAnalysisBytes';
import {getRowNamePattern, importFile} from './libraryActions';
import {
  advanceTime,
  finishTransition,
  pressControl,
  renderApp,
} from './renderApp';

/**
 * Launches the app and imports "Afterglow", which opens the Player.
 * `analysis` holds options of `buildAnalysisBytes`.
 */
export async function openPlayer({
  platform = createFakePlatform(),
  kind = 'audio',
  durationMs = 120_000,
  analysis = {},
} = {}) {
  const analysisBytes = buildAnalysisBytes({durationMs, ...analysis});
  platform.hapticEngine.setMedia({kind, durationMs, analysisBytes});
  platform.videoPlayer.durationMs = durationMs;
  await renderApp(platform);
  await importFile(platform, 'Afterglow.mp3');
  await waitForMedia();
  return platform;
}

/** The Player opens the analysis, then loads the media, then seeks. */
async function waitForMedia() {
  await advanceTime(0);
  await advanceTime(50);
}

export async function openImportedItem() {
  await pressControl(getRowNamePattern('Afterglow'));
  await waitForMedia();
}

export async function reopenPlayer() {
  await pressControl('Close player');
  await openImportedItem();
}

export async function playFor(durationMs) {
  await pressControl('Play');
  await advanceTime(durationMs);
}

/** Presses a row of the options sheet, and waits for any sheet that it opens. */
export async function selectOption(name, role = 'button') {
  await pressControl('Options');
  await pressControl(name, role);
  await finishTransition();
}

export function getSeekBar() {
  return screen.getByRole('slider', {name: 'Position'});
}

/** The events that started at or after `sinceMs`, with `startMs` counted from then. */
export function listEventsSince({hapticEngine}, sinceMs) {
  return hapticEngine
    .getPlayedEvents()
    .filter(event => event.startMs >= sinceMs)
    .map(({type, layer, intensity, points, startMs}) => ({
      type,
      layer,
      intensity,
      points,
      startMs: Math.round(startMs - sinceMs),
    }));
}

export function listTapTimesSince(platform, sinceMs) {
  return listEventsSince(platform, sinceMs)
    .filter(event => event.type === 'transient')
    .map(event => event.startMs);
}
