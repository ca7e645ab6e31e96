import {
  createLowPass,
  createNoise,
  createOscillator,
  getDecay,
  getNoteFrequency,
  getRamp,
  renderSound,
  type Sound,
} from './synthesis';

const SQUARE_HARMONICS = [1, 0, 1 / 3, 0, 1 / 5, 0, 1 / 7];
const SAWTOOTH_HARMONICS = [1, 1 / 2, 1 / 3, 1 / 4, 1 / 5, 1 / 6, 1 / 7, 1 / 8];

export function renderCoin(): Sound {
  const getTone = createOscillator(SQUARE_HARMONICS);
  return renderSound(
    0.45,
    seconds =>
      getTone(getNoteFrequency(seconds < 0.1 ? 76 : 83)) *
      getDecay(seconds, 0.22),
    0.15,
  );
}

export function renderJump(): Sound {
  const getTone = createOscillator(SQUARE_HARMONICS);
  return renderSound(
    0.42,
    seconds => getTone(190 * 2 ** (4 * seconds)) * getDecay(seconds, 0.5),
    0.12,
  );
}

export function renderLaser(): Sound {
  const getTone = createOscillator(SAWTOOTH_HARMONICS);
  return renderSound(
    0.28,
    seconds =>
      getTone(220 + 1100 * getDecay(seconds, 0.09)) * getDecay(seconds, 0.16),
    0.08,
  );
}

export function renderEngine(): Sound {
  const durationSeconds = 3;
  const getTone = createOscillator(SAWTOOTH_HARMONICS);
  const getFiringPulse = createOscillator();
  return renderSound(
    durationSeconds,
    seconds => {
      const throttle = Math.sin((Math.PI * seconds) / durationSeconds) ** 2;
      const frequencyHz = 36 + 60 * throttle;
      const envelope = getRamp(seconds, 0.1) * (0.45 + 0.55 * throttle);
      return (
        getTone(frequencyHz) *
        (0.8 + 0.2 * getFiringPulse(frequencyHz / 4)) *
        envelope
      );
    },
    0.3,
  );
}

export function renderExplosion(): Sound {
  const getNoise = createNoise(67);
  const getBoom = createOscillator();
  const applyLowPass = createLowPass();
  return renderSound(
    3,
    seconds => {
      const blast =
        5 * applyLowPass(getNoise(), 110 + 4000 * getDecay(seconds, 0.18));
      const boom = getBoom(30 + 50 * getDecay(seconds, 0.2));
      return Math.tanh(blast + boom) * getDecay(seconds, 0.9);
    },
    1,
  );
}
