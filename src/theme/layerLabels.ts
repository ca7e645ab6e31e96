/** What users call the two continuous layers: in their own media, and in web and desktop playback. */
export const LAYER_LABELS = {
  voiceBass: {bass: 'Bass', main: 'Voice'},
  rumbleBuzz: {bass: 'Rumble', main: 'Buzz'},
} as const;

export type LayerLabelSet = keyof typeof LAYER_LABELS;
