import {
  getSeekBar,
  listEventsSince,
  openPlayer,
  playFor,
} from '../support/playerActions';
import {adjustSlider, advanceTime, pressControl} from '../support/renderApp';

// Only bass before 1:00; from then on only voice, with one tap at 1:00.3.
const analysis = {
  getFrame: timeMs => (timeMs < 60_000 ? {bass: 0.8} : {main: 0.8}),
  taps: [{timeMs: 60_300, strength: 1}],
};

it('stops vibrating on pause, and resumes with the content at 1:00 after a seek', async () => {
  const platform = await openPlayer({analysis});
  await playFor(10_000);
  expect(platform.hapticEngine.isVibrating()).toBe(true);

  await pressControl('Pause');
  expect(platform.hapticEngine.isVibrating()).toBe(false);

  await adjustSlider('Position', 5);
  await advanceTime(100);
  expect(getSeekBar()).toHaveAccessibilityValue({text: '1:00 of 2:00'});
  expect(platform.videoPlayer.getPositionMs()).toBe(60_000);

  const resumedAtMs = performance.now();
  await playFor(500);
  expect(listEventsSince(platform, resumedAtMs)).toMatchObject([
    {type: 'continuous', layer: 'main', startMs: 0},
    {type: 'transient', startMs: 300},
  ]);
});
