import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {openPlayer, playFor} from '../../support/playerActions';
import {advanceTime, pressControl} from '../../support/renderApp';

function queryButton(name) {
  return screen.queryByRole('button', {name});
}

describe('touch lock', () => {
  it('leaves only the unlock button while playback continues', async () => {
    const {hapticEngine} = await openPlayer();
    await playFor(500);
    await pressControl('Touch lock');
    expect(screen.getByRole('button')).toHaveAccessibleName('Hold to unlock');
    expect(screen.getByRole('slider')).toBeDisabled();
    expect(hapticEngine.isVibrating()).toBe(true);
  });

  it('unlocks by a screen-reader action, and announces it', async () => {
    await openPlayer();
    await pressControl('Touch lock');
    await fireEvent(queryButton('Hold to unlock'), 'accessibilityAction', {
      nativeEvent: {actionName: 'activate'},
    });
    expect(queryButton('Play')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Touch lock is off',
    );
  });
});

describe('full screen', () => {
  async function openFullScreen() {
    const platform = await openPlayer({kind: 'video'});
    await pressControl('Full screen');
    return platform;
  }

  function getOrientation() {
    return screen.container
      .queryAll(element => 'screenOrientation' in element.props)
      .at(-1).props.screenOrientation;
  }

  it('is not offered for audio', async () => {
    await openPlayer();
    expect(queryButton('Full screen')).toBeNull();
  });

  it('turns to landscape until the back button is pressed', async () => {
    const platform = await openFullScreen();
    expect(getOrientation()).toBe('landscape');
    await act(platform.pressBackButton);
    expect(getOrientation()).toBe('portrait_up');
  });

  it('ignores the back button while locked', async () => {
    const platform = await openFullScreen();
    await pressControl('Touch lock');
    await act(platform.pressBackButton);
    expect(getOrientation()).toBe('landscape');
  });

  it('returns to portrait after a playback error', async () => {
    const {videoPlayer} = await openFullScreen();
    await act(videoPlayer.emitError);
    expect(getOrientation()).toBe('portrait_up');
  });

  it('keeps the same video view', async () => {
    const {videoPlayer} = await openFullScreen();
    await pressControl('Exit full screen');
    expect(videoPlayer.mountCount).toBe(1);
  });

  it('hides the controls after 3 seconds of playback', async () => {
    await openFullScreen();
    await playFor(2900);
    expect(queryButton('Pause')).toBeOnTheScreen();
    await advanceTime(200);
    expect(queryButton('Pause')).toBeNull();
  });

  it('shows the controls again when playback is interrupted', async () => {
    const {videoPlayer} = await openFullScreen();
    await playFor(4000);
    await act(videoPlayer.emitInterruption);
    await advanceTime(4000);
    expect(queryButton('Play')).toBeOnTheScreen();
  });

  it('keeps the controls for a screen reader', async () => {
    const {accessibilityState} = await openFullScreen();
    await act(() => accessibilityState.setState({isScreenReaderEnabled: true}));
    await playFor(4000);
    expect(queryButton('Pause')).toBeOnTheScreen();
  });
});
