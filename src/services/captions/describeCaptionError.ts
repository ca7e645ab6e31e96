import {CaptionError, MAX_CAPTION_FILE_MB} from '@/formats/captions';

export function describeCaptionError(
  error: unknown,
): [title: string, nextStep: string] {
  if (!(error instanceof CaptionError)) {
    return [
      "The caption file couldn't be opened.",
      'Check that the phone has free space, then add the file again.',
    ];
  }
  switch (error.reason) {
    case 'tooLarge':
      return [
        'This file is too big for captions.',
        `Choose an SRT, VTT or LRC file under ${MAX_CAPTION_FILE_MB} MB.`,
      ];
    case 'notUtf8':
      return [
        'This file is not UTF-8 text.',
        'Choose an SRT, VTT or LRC file that is saved as UTF-8.',
      ];
    case 'noCues':
      return [
        'This file has no captions with times.',
        'Choose an SRT, VTT or LRC file.',
      ];
    case 'damaged':
      return [
        `The time on line ${error.lineNumber} of this file can't be read.`,
        'Correct that line, or choose another file.',
      ];
  }
}
