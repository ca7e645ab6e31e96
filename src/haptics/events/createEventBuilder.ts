import type {EngineInfo} from '@/haptics/engineTypes';
import type {EventBuilder} from './builderTypes';
import {buildLayeredEvents} from './buildLayeredEvents';
import {buildMotorEvents} from './buildMotorEvents';
import {createEnvelopeEncoder} from './createEnvelopeEncoder';
import {createWaveformEncoder} from './createWaveformEncoder';

export function createEventBuilder({
  kind,
  envelopeLimits,
  hasAmplitudeControl,
}: EngineInfo): EventBuilder {
  if (kind === 'layered') {
    return {attackMs: 0, buildEvents: buildLayeredEvents};
  }
  const encoder =
    kind === 'envelope' && envelopeLimits
      ? createEnvelopeEncoder(envelopeLimits)
      : createWaveformEncoder(hasAmplitudeControl);
  return {
    attackMs: encoder.attackMs,
    buildEvents: request => buildMotorEvents(request, encoder),
  };
}
