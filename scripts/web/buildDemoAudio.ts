// Synthesises the audio of the demo page from the events of its film. Needs ffmpeg.
import path from 'node:path';
import {
  CRACKLE_SECONDS,
  FILM_DURATION_SECONDS,
  FIREWORKS,
  getWaveLevel,
  ROCKET_SECONDS,
} from '../../webview/demo/film';
import {
  PROJECT_DIRECTORY,
  runCommand,
  SAMPLE_RATE_HZ,
} from '../bench/audioTools';
import {renderExplosion} from '../sample/gameSounds';
import {renderCymbal, renderSnare} from '../sample/instruments';
import {StereoMix} from '../sample/StereoMix';
import {
  createLowPass,
  createNoise,
  createOscillator,
  getRamp,
  renderSound,
  type Sound,
} from '../sample/synthesis';

// The audio is part of the phone's JavaScript bundle, so its bit rate is low.
const ENCODER_OPTIONS =
  '-ac 1 -ar 22050 -c:a aac -b:a 24k -movflags +faststart -bitexact';

function renderSea(): Sound {
  const getNoise = createNoise(7);
  const applyLowPass = createLowPass();
  return renderSound(FILM_DURATION_SECONDS, seconds => {
    const level = getWaveLevel(seconds);
    return (0.1 + level) * applyLowPass(getNoise(), 250 + 900 * level);
  });
}

function renderWhistle(): Sound {
  const getTone = createOscillator([1, 0.2]);
  return renderSound(ROCKET_SECONDS, seconds => {
    const progress = seconds / ROCKET_SECONDS;
    const frequencyHz = 700 + 1100 * progress + 20 * Math.sin(90 * seconds);
    return (
      getRamp(seconds, 0.02) * (0.3 + 0.6 * progress) * getTone(frequencyHz)
    );
  });
}

const mix = new StereoMix(FILM_DURATION_SECONDS);
mix.addSound(renderSea(), 0, 0.9);
for (const {burstSeconds, size, hasRocket} of FIREWORKS) {
  if (hasRocket) {
    mix.addSound(renderWhistle(), burstSeconds - ROCKET_SECONDS, 0.12);
  }
  mix.addSound(renderSnare(), burstSeconds, 0.6 * size);
  mix.addSound(renderExplosion(), burstSeconds, 0.8 * size * size);
}
CRACKLE_SECONDS.forEach(seconds =>
  mix.addSound(renderCymbal(0.01), seconds, 1),
);

const options = `-y -v error -f f32le -ar ${SAMPLE_RATE_HZ} -ac 2 -i - ${ENCODER_OPTIONS}`;
const outputPath = path.join(PROJECT_DIRECTORY, 'webview/demo/audio.m4a');
runCommand(
  ['ffmpeg', ...options.split(' '), outputPath],
  Buffer.from(mix.renderSamples().buffer),
);
