import {
  createHighPassNoise,
  createLowPass,
  createOscillator,
  getDecay,
  getNoteFrequency,
  getRamp,
  renderSound,
  type Sound,
} from './synthesis';

export function renderKick(): Sound {
  const getBody = createOscillator();
  const getBeater = createHighPassNoise(11, 1200);
  return renderSound(
    0.3,
    seconds =>
      Math.tanh(1.6 * getBody(48 + 110 * getDecay(seconds, 0.025))) *
        getDecay(seconds, 0.09) +
      0.35 * getBeater() * getDecay(seconds, 0.004),
  );
}

export function renderSnare(): Sound {
  const getBody = createOscillator();
  const getWires = createHighPassNoise(23, 700);
  const applyLowPass = createLowPass();
  return renderSound(
    0.25,
    seconds =>
      0.55 *
        getBody(175 + 70 * getDecay(seconds, 0.015)) *
        getDecay(seconds, 0.025) +
      applyLowPass(getWires(), 8000) * 1.5 * getDecay(seconds, 0.05),
  );
}

/** A short `decaySeconds` gives a closed hi-hat and a long one a crash. */
export function renderCymbal(decaySeconds: number): Sound {
  const getNoise = createHighPassNoise(37, 5500);
  return renderSound(
    6 * decaySeconds,
    seconds => getNoise() * getDecay(seconds, decaySeconds),
  );
}

export function renderTom(frequencyHz: number): Sound {
  const getBody = createOscillator();
  const getStick = createHighPassNoise(41, 900);
  return renderSound(
    0.22,
    seconds =>
      getBody(frequencyHz * (1 + 0.7 * getDecay(seconds, 0.04))) *
        getDecay(seconds, 0.06) +
      0.4 * getStick() * getDecay(seconds, 0.01),
  );
}

/** The weak overtones keep the note audible on a speaker that cannot play its fundamental. */
export function renderBassNote(
  midiNote: number,
  durationSeconds: number,
): Sound {
  const getTone = createOscillator([1, 0.3, 0.12, 0.04]);
  return renderSound(
    durationSeconds,
    seconds =>
      getTone(getNoteFrequency(midiNote)) *
      getRamp(seconds, 0.008) *
      (0.55 + 0.45 * getDecay(seconds, 0.3)),
    0.08,
  );
}

export function renderLeadNote(
  midiNote: number,
  durationSeconds: number,
): Sound {
  const getTone = createOscillator([1, 0.5, 0.4, 0.2, 0.16, 0.08, 0.06, 0.03]);
  const getVibrato = createOscillator();
  const applyLowPass = createLowPass();
  const frequencyHz = getNoteFrequency(midiNote);
  return renderSound(
    durationSeconds,
    seconds => {
      const vibratoRatio = 1 + 0.005 * getRamp(seconds, 0.6) * getVibrato(5.5);
      const cutoffHz = frequencyHz * (3 + 9 * getDecay(seconds, 0.12));
      const envelope =
        getRamp(seconds, 0.004) * (0.5 + 0.5 * getDecay(seconds, 0.15));
      return (
        applyLowPass(getTone(frequencyHz * vibratoRatio), cutoffHz) * envelope
      );
    },
    durationSeconds / 3,
  );
}

export function renderPadNote(
  midiNote: number,
  durationSeconds: number,
): Sound {
  const getTone = createOscillator([1, 0.25, 0.15, 0.05]);
  return renderSound(
    durationSeconds,
    seconds => getTone(getNoteFrequency(midiNote)) * getRamp(seconds, 0.25),
    0.3,
  );
}

/** The metronome click of the timing check. */
export function renderClick(): Sound {
  const getTone = createOscillator();
  const getNoise = createHighPassNoise(53, 500);
  return renderSound(
    0.06,
    seconds => (0.6 * getTone(1500) + getNoise()) * getDecay(seconds, 0.007),
  );
}
