import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {createFakePlatform} from '../fakes/createFakePlatform';

/** Advances the fake timers and `performance.now()`, and flushes promises and renders. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on fake timers. Pass the same platform again to relaunch. */
export async function renderApp(platform = createFakePlatform()) {
  jest.useFakeTimers();
  await render(<App platform={platform} />);
  await advanceTime(0);
  return platform;
}

export async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(0);
}

/** Waits for the exit animation of a sheet or dialog. */
export async function finishTransition() {
  await advanceTime(250);
  await advanceTime(500);
}

/** Moves a slider as a screen reader does. A negative `stepCount` decrements. */
export async function adjustSlider(name, stepCount) {
  const actionName = stepCount > 0 ? 'increment' : 'decrement';
  for (let index = 0; index < Math.abs(stepCount); index++) {
    await fireEvent(screen.getByRole('slider', {name}), 'accessibilityAction', {
      nativeEvent: {actionName},
    });
  }
}
