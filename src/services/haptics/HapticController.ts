import type {EngineState, OutputRoute} from '@/haptics/engineTypes';
import {
  HapticScheduler,
  type SchedulerFailure,
  type SchedulerParameters,
  type SchedulerStatistics,
} from '@/haptics/HapticScheduler';
import type {HapticTimeline} from '@/haptics/HapticTimeline';
import type {MediaClock} from '@/haptics/MediaClock';
import type {MeterLevels} from '@/haptics/meterLevels';
import type {MixSettings} from '@/haptics/mixing';
import {
  computeOutputOffsetMs,
  type OutputSettings,
} from '@/haptics/outputOffset';
import type {PlatformServices} from '@/platform/PlatformServices';
import type {ReadonlyStore, Unsubscribe} from '@/types/subscription';
import {claimEngine} from './claimEngine';
import {
  findBlockingSetting,
  showBlockingSetting,
  showSchedulerFailure,
  type BlockingSetting,
} from './hapticProblems';

export interface HapticDiagnostics extends SchedulerStatistics {
  reportedLatencyMs: number;
  scheduleShiftMs: number;
}

interface ControllerOptions {
  platform: Pick<
    PlatformServices,
    'hapticEngine' | 'appState' | 'operatingSystem'
  >;
  settings: ReadonlyStore<Omit<MixSettings, 'mix'> & OutputSettings>;
  timeline: HapticTimeline;
  clock: MediaClock;
  mix: number;
  followsOutputRoute: boolean;
  followsMuteSetting: boolean;
  followsTapFilter: boolean;
  onLevels(levels: MeterLevels): void;
  onDiagnostics(diagnostics: HapticDiagnostics): void;
  onRunningChange(isRunning: boolean): void;
}

/**
 * Connects a scheduler to the phone and the settings. It subscribes to them directly,
 * so `stop` follows a change in the same task and does not wait for a React render.
 */
export class HapticController {
  private readonly options: ControllerOptions;
  private readonly scheduler: HapticScheduler;
  private readonly subscriptions: Unsubscribe[];
  /** The failures shown since playback last started. */
  private readonly shownFailures = new Set<SchedulerFailure>();
  private shownSetting: BlockingSetting | null = null;
  private route: OutputRoute;
  private releaseEngine: Unsubscribe | null = null;

  constructor(options: ControllerOptions) {
    const {platform, settings, timeline, clock, mix} = options;
    const engine = platform.hapticEngine;
    this.options = options;
    this.route = engine.getOutputRoute();
    this.scheduler = new HapticScheduler({
      engine,
      timeline,
      clock,
      parameters: {mix, ...this.readParameters()},
      onLevels: levels => {
        options.onLevels(levels);
        this.reportDiagnostics();
      },
      onFailure: failure => this.showFailureOnce(failure),
    });
    this.subscriptions = [
      clock.subscribe(() => this.updateClaim()),
      platform.appState.subscribe(({isForeground}) => {
        if (isForeground) {
          // The system stops the engine in the background, and a restart at Play would lose the first events.
          engine.prepareEngine();
        }
        this.updateClaim();
      }),
      settings.subscribe(() => this.updateParameters()),
      engine.subscribeToEngineState(state => this.handleEngineState(state)),
      engine.subscribeToOutputRoute(route => {
        this.route = route;
        this.updateParameters();
      }),
    ];
    engine.prepareEngine();
    this.reportDiagnostics();
    this.updateClaim();
  }

  /** Applies one step of a drag. */
  setLiveMix(mix: number): void {
    this.scheduler.setParameters({mix});
  }

  commitMix(mix: number): void {
    this.scheduler.setParameters({mix});
    this.scheduler.flushParameters();
  }

  dispose(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.releaseEngine?.();
    this.scheduler.dispose();
  }

  private updateClaim(): void {
    const {platform, clock, onRunningChange} = this.options;
    if (!clock.isRunning() || !platform.appState.getState().isForeground) {
      this.releaseEngine?.();
      this.releaseEngine = null;
    } else if (!this.releaseEngine) {
      this.shownFailures.clear();
      // The system can also stop an idle engine.
      platform.hapticEngine.prepareEngine();
      this.releaseEngine = claimEngine(platform.hapticEngine, isOwner => {
        this.scheduler.setEnabled(isOwner);
        onRunningChange(isOwner);
      });
      this.showBlockingSettingOnce();
    }
  }

  private handleEngineState(state: EngineState): void {
    if (!this.releaseEngine) {
      return;
    }
    if (state === 'failed') {
      this.showFailureOnce('engineUnavailable');
    } else {
      // A stop or a reset has discarded the submitted events.
      this.options.platform.hapticEngine.prepareEngine();
      this.scheduler.reschedule();
    }
  }

  private readParameters(): Omit<SchedulerParameters, 'mix'> {
    const {settings, followsOutputRoute, followsMuteSetting, followsTapFilter} =
      this.options;
    const {intensity, tapFilter, btOffsetMode, btOffsetMs, isMuted} =
      settings.getState();
    const outputOffsetMs = followsOutputRoute
      ? computeOutputOffsetMs(this.route, {
          btOffsetMode,
          btOffsetMs,
          isMuted: isMuted && followsMuteSetting,
        })
      : 0;
    return {
      intensity,
      tapFilter: followsTapFilter ? tapFilter : 'all',
      outputOffsetMs,
    };
  }

  private updateParameters(): void {
    this.scheduler.setParameters(this.readParameters());
    this.reportDiagnostics();
  }

  private reportDiagnostics(): void {
    this.options.onDiagnostics({
      ...this.scheduler.getStatistics(),
      reportedLatencyMs: this.route.latencyMs,
      scheduleShiftMs: this.readParameters().outputOffsetMs,
    });
  }

  private showFailureOnce(failure: SchedulerFailure): void {
    if (!this.shownFailures.has(failure)) {
      this.shownFailures.add(failure);
      showSchedulerFailure(failure);
    }
  }

  private showBlockingSettingOnce(): void {
    const {hapticEngine, operatingSystem} = this.options.platform;
    const setting = findBlockingSetting(hapticEngine.getEngineInfo());
    if (setting && setting !== this.shownSetting) {
      showBlockingSetting(setting, operatingSystem);
    }
    this.shownSetting = setting;
  }
}
