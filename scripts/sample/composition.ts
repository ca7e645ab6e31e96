import {
  renderCoin,
  renderEngine,
  renderExplosion,
  renderJump,
  renderLaser,
} from './gameSounds';
import {
  renderBassNote,
  renderCymbal,
  renderKick,
  renderLeadNote,
  renderPadNote,
  renderSnare,
  renderTom,
} from './instruments';
import type {StereoMix} from './StereoMix';
import type {Sound} from './synthesis';

// The piece is in A minor at 120 BPM, with one chord per bar.
const BEAT_SECONDS = 0.5;
const BAR_SECONDS = 4 * BEAT_SECONDS;

/** A `midiNote` of null is a rest. */
type Note = [midiNote: number | null, beatCount: number];

interface Chord {
  bassNote: number;
  padNotes: number[];
}

// The bass notes are 55, 44, 33 and 49 Hz.
const A_MINOR: Chord = {bassNote: 33, padNotes: [57, 60, 64]};
const F_MAJOR: Chord = {bassNote: 29, padNotes: [57, 60, 65]};
const C_MAJOR: Chord = {bassNote: 24, padNotes: [55, 60, 64]};
const G_MAJOR: Chord = {bassNote: 31, padNotes: [55, 59, 62]};
const PROGRESSION = [A_MINOR, F_MAJOR, C_MAJOR, G_MAJOR];

// prettier-ignore
const RISING_MELODY: Note[] = [
  [52, 1], [55, 1], [57, 1.5], [null, 0.5],
  [60, 1], [62, 1], [65, 1.5], [null, 0.5],
  [67, 1], [69, 0.5], [71, 0.5], [72, 1.5], [null, 0.5],
  [74, 0.5], [76, 0.5], [79, 0.5], [81, 0.5], [83, 1.75],
];

// prettier-ignore
const CHORUS_MELODY: Note[] = [
  [81, 1.5], [79, 0.5], [76, 1], [72, 0.5], [74, 0.5],
  [77, 1.5], [76, 0.5], [72, 1], [69, 1],
  [67, 0.5], [72, 0.5], [76, 0.5], [79, 1.5], [76, 1],
  [74, 1.5], [71, 0.5], [74, 1], [79, 1],
  [77, 1], [76, 0.5], [72, 1], [74, 0.5], [71, 1],
  [69, 3],
];

function addDrums(
  mix: StereoMix,
  startSeconds: number,
  barCount: number,
): void {
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const addHits = (
      sound: Sound,
      beats: number[],
      gain: number,
      pan?: number,
    ): void =>
      beats.forEach(beat =>
        mix.addSound(
          sound,
          startSeconds + barIndex * BAR_SECONDS + beat * BEAT_SECONDS,
          gain,
          pan,
        ),
      );
    const hasFill = barIndex === barCount - 1;
    addHits(renderKick(), barIndex % 2 === 0 ? [0, 2] : [0, 1.5, 2], 0.9);
    addHits(renderSnare(), hasFill ? [1] : [1, 3], 0.7);
    addHits(
      renderCymbal(0.02),
      hasFill ? [0.5, 1.5] : [0.5, 1.5, 2.5, 3.5],
      0.4,
      0.3,
    );
    if (hasFill) {
      addHits(renderTom(150), [2.5, 2.75], 0.55, -0.4);
      addHits(renderTom(115), [3], 0.65);
      addHits(renderTom(85), [3.5], 0.75, 0.4);
    }
  }
}

function addNotes(
  mix: StereoMix,
  startSeconds: number,
  notes: Note[],
  renderNote: (midiNote: number, durationSeconds: number) => Sound,
  gain: number,
): void {
  let noteStartSeconds = startSeconds;
  for (const [midiNote, beatCount] of notes) {
    if (midiNote !== null) {
      mix.addSound(
        renderNote(midiNote, beatCount * BEAT_SECONDS),
        noteStartSeconds,
        gain,
      );
    }
    noteStartSeconds += beatCount * BEAT_SECONDS;
  }
}

function addDeepBass(mix: StereoMix, startSeconds: number): void {
  const notes = PROGRESSION.flatMap<Note>(({bassNote}) => [
    [bassNote, 2.5],
    [bassNote, 1],
    [null, 0.5],
  ]);
  addNotes(mix, startSeconds, notes, renderBassNote, 0.7);
}

function addChorus(mix: StereoMix, startSeconds: number): void {
  const chords = [...PROGRESSION, F_MAJOR];
  const endingSeconds = startSeconds + chords.length * BAR_SECONDS;
  const bassLine = chords.flatMap<Note>(({bassNote}) => [
    [bassNote, 1.5],
    [bassNote, 0.5],
    [bassNote, 1.5],
    [bassNote + 12, 0.5],
  ]);

  addDrums(mix, startSeconds, chords.length);
  addNotes(
    mix,
    startSeconds,
    [...bassLine, [A_MINOR.bassNote, 3]],
    renderBassNote,
    0.5,
  );
  addNotes(mix, startSeconds, CHORUS_MELODY, renderLeadNote, 0.5);
  [...chords, A_MINOR].forEach(({padNotes}, barIndex) =>
    padNotes.forEach((midiNote, noteIndex) =>
      mix.addSound(
        renderPadNote(midiNote, BAR_SECONDS),
        startSeconds + barIndex * BAR_SECONDS,
        0.06,
        0.7 * (noteIndex - 1),
      ),
    ),
  );
  mix.addSound(renderCymbal(0.3), startSeconds, 0.3, -0.3);
  mix.addSound(renderCymbal(0.3), endingSeconds, 0.35, -0.3);
  mix.addSound(renderKick(), endingSeconds, 0.9);
}

export interface Section {
  caption: string;
  startSeconds: number;
  addSounds(mix: StereoMix, startSeconds: number): void;
}

function repeatSound(
  sound: Sound,
  offsetsSeconds: number[],
  gain: number,
): Section['addSounds'] {
  return (mix, startSeconds) =>
    offsetsSeconds.forEach(offset =>
      mix.addSound(sound, startSeconds + offset, gain),
    );
}

export const SAMPLE_DURATION_SECONDS = 48;

// The first hit comes after half a second, so that the player and the motor have started.
export const SAMPLE_SECTIONS: Section[] = [
  {
    caption: 'Drums',
    startSeconds: 0.5,
    addSounds: (mix, startSeconds) => addDrums(mix, startSeconds, 4),
  },
  {caption: 'Deep bass', startSeconds: 8.5, addSounds: addDeepBass},
  {
    caption: 'Rising melody',
    startSeconds: 16.5,
    addSounds: (mix, startSeconds) =>
      addNotes(mix, startSeconds, RISING_MELODY, renderLeadNote, 0.55),
  },
  {caption: 'All together', startSeconds: 24.5, addSounds: addChorus},
  {
    caption: 'Coin',
    startSeconds: 37,
    addSounds: repeatSound(renderCoin(), [0, 0.6], 0.5),
  },
  {
    caption: 'Jump',
    startSeconds: 38.5,
    addSounds: repeatSound(renderJump(), [0, 0.65], 0.45),
  },
  {
    caption: 'Laser',
    startSeconds: 40,
    addSounds: repeatSound(renderLaser(), [0, 0.35, 0.7], 0.5),
  },
  {
    caption: 'Engine',
    startSeconds: 41.5,
    addSounds: repeatSound(renderEngine(), [0], 0.6),
  },
  {
    caption: 'Explosion',
    startSeconds: 44.9,
    addSounds: repeatSound(renderExplosion(), [0], 1.3),
  },
];
