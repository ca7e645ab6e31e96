import type {GlyphName} from '@/components/ui/Icon';
import type {FailureReason, MediaKind} from '@/types/media';

export const KIND_ICONS: Record<MediaKind, GlyphName> = {
  audio: 'music',
  video: 'film',
};

export const FAILURE_ICONS: Record<FailureReason, GlyphName> = {
  protected: 'lock',
  unsupported: 'file-minus',
  noAudio: 'volume-x',
  tooLong: 'clock',
  storage: 'hard-drive',
};
