import {act, render} from '@testing-library/react-native';
import {Profiler} from 'react';
import {MixCard} from '@/components/haptics/MixCard';
import {MessageHost} from '@/components/ui/MessageHost';
import {CLOCK_FEEDS} from '@/haptics/clockFeeds';
import {MediaClock} from '@/haptics/MediaClock';
import {useHapticPlayback} from '@/hooks/haptics/useHapticPlayback';
import {AppStoresContext} from '@/hooks/useAppStores';
import {useSetting} from '@/hooks/useSetting';
import {PlatformContext} from '@/platform/PlatformContext';
import {createSettingsStore} from '@/store/settingsStore';
import {createFakePlatform} from '../../fakes/createFakePlatform';
import {createTimeline} from '../../haptics/createPlayback';
import {advanceTime} from '../../support/renderApp';

function Playback({onRender, ...options}) {
  const [mix, setMix] = useSetting('defaultVoiceBass');
  const haptics = useHapticPlayback({
    mix,
    isEnabled: true,
    followsOutputRoute: true,
    ...options,
  });
  onRender();
  return (
    <MixCard
      haptics={haptics}
      labelSet="voiceBass"
      mix={mix}
      onMixCommit={setMix}
    />
  );
}

function OtherPlayback({timeline, clock}) {
  useHapticPlayback({
    timeline,
    clock,
    mix: 0,
    isEnabled: true,
    followsOutputRoute: false,
  });
  return null;
}

/** Renders a playback with its `MixCard`, and a bass-only playback on `otherClock`. Both clocks are stopped. */
export async function renderHaptics({
  analysis = {},
  engineOptions = {},
  operatingSystem = 'ios',
  ...hookOptions
} = {}) {
  jest.useFakeTimers();
  const platform = {...createFakePlatform(engineOptions), operatingSystem};
  const settings = createSettingsStore(platform.keyValueStorage);
  const timeline = await createTimeline(analysis);
  const clock = new MediaClock(CLOCK_FEEDS.none);
  const otherClock = new MediaClock(CLOCK_FEEDS.none);
  const onRender = jest.fn();
  const onCommit = jest.fn();

  await render(
    <PlatformContext value={platform}>
      <AppStoresContext value={{settings}}>
        <Profiler id="playback" onRender={onCommit}>
          <Playback
            timeline={timeline}
            clock={clock}
            onRender={onRender}
            {...hookOptions}
          />
        </Profiler>
        <OtherPlayback timeline={timeline} clock={otherClock} />
        <MessageHost />
      </AppStoresContext>
    </PlatformContext>,
  );
  await advanceTime(0);
  return {
    platform,
    engine: platform.hapticEngine,
    settings,
    clock,
    otherClock,
    onRender,
    onCommit,
  };
}

export async function playHaptics(durationMs, options = {}) {
  const result = await renderHaptics(options);
  await act(() => result.clock.start());
  await advanceTime(durationMs);
  return result;
}
