// Builders of AHAP entries. Times are in seconds.
import {createTrackSource} from '@/formats/track/createTrackSource';
import {parseHapticTrack} from '@/formats/track/parseHapticTrack';

function createEvent(fields, {intensity = 1, sharpness = 0} = {}) {
  const EventParameters = [
    {ParameterID: 'HapticIntensity', ParameterValue: intensity},
    {ParameterID: 'HapticSharpness', ParameterValue: sharpness},
  ];
  return {Event: {...fields, EventParameters}};
}

export function createTransient(Time, levels?) {
  return createEvent({EventType: 'HapticTransient', Time}, levels);
}

export function createContinuous(Time, EventDuration, levels?) {
  return createEvent(
    {EventType: 'HapticContinuous', Time, EventDuration},
    levels,
  );
}

/** `values` are one second apart. */
export function createCurve(ParameterID, Time, values) {
  const ParameterCurveControlPoints = values.map((ParameterValue, index) => ({
    Time: index,
    ParameterValue,
  }));
  return {ParameterCurve: {ParameterID, Time, ParameterCurveControlPoints}};
}

export function parsePattern(...Pattern) {
  return parseHapticTrack(JSON.stringify({Version: 1, Pattern}));
}

/** The levels that the scheduler reads at `timeMs`, a multiple of 10. */
export async function readLevels(track, timeMs) {
  const frames = await createTrackSource(track).readFrames(timeMs / 10, 1);
  return {rumble: frames.bassIntensity[0], buzz: frames.mainIntensity[0]};
}
