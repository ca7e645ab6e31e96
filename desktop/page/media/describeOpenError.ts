import {describeFailure} from '@/services/library/describeItem';
import {CaptionError} from '@/formats/captions';
import {describeCaptionError} from '@/services/captions/describeCaptionError';
import {guessMediaKind} from '@/services/library/fileNames';
import {MediaError} from '@/types/MediaError';
import {MAX_DESKTOP_MEDIA_HOURS} from '../../controlMessages';

/** Says why `fileName` could not be opened and what to do next, in the app's words where they apply. */
export function describeOpenError(error: unknown, fileName: string): string {
  if (error instanceof CaptionError) {
    return describeCaptionError(error).join(' ');
  }
  const reason = error instanceof MediaError ? error.reason : null;
  switch (reason) {
    case 'protected':
    case 'noAudio': {
      const {title, nextStep} = describeFailure(
        reason,
        guessMediaKind(fileName),
      );
      return `${title} ${nextStep}`;
    }
    case 'tooLong':
      return `“${fileName}” is too long. The limit is ${MAX_DESKTOP_MEDIA_HOURS} hours.`;
    case 'unsupported':
      return `This browser can’t read the sound of “${fileName}”. It is damaged, or its format is not supported. Try an MP4 with AAC sound, an MP3 or a WAV file.`;
    default:
      return `“${fileName}” couldn’t be opened. Check that Tunefelt Desktop is running, then try again.`;
  }
}
