import {shallow} from 'zustand/vanilla/shallow';
import type {EmbeddedTextTrack} from '@/platform/videoView';
import type {CaptionSelection} from '@/types/media';

export interface CaptionOption {
  label: string;
  selection: CaptionSelection;
}

const OFF_OPTION: CaptionOption = {label: 'Off', selection: {source: 'none'}};

function createTrackOption(track: EmbeddedTextTrack): CaptionOption {
  const name = track.title || `Track ${track.index + 1}`;
  // `und` is the ISO 639 code for an undetermined language.
  const hasLanguage = track.language && track.language !== 'und';
  return {
    label: hasLanguage ? `${name} (${track.language})` : name,
    selection: {source: 'embedded', trackIndex: track.index},
  };
}

/** In order of preference: the attached file, the embedded tracks, and none. */
export function listCaptionOptions(
  hasFile: boolean,
  textTracks: EmbeddedTextTrack[],
): CaptionOption[] {
  const fileOption: CaptionOption = {
    label: textTracks.length > 0 ? 'Added file' : 'On',
    selection: {source: 'file'},
  };
  return [
    ...(hasFile ? [fileOption] : []),
    ...textTracks.map(createTrackOption),
    OFF_OPTION,
  ];
}

/** Falls back to the preferred option when `storedSelection` is absent or no longer available. */
export function findSelectedOption(
  options: CaptionOption[],
  storedSelection: CaptionSelection | undefined,
): CaptionOption {
  return (
    options.find(option => shallow(option.selection, storedSelection)) ??
    options[0]
  );
}
