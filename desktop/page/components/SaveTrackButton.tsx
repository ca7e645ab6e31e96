import {useState, useTransition, type ReactElement} from 'react';
import {MAX_TRACK_SIZE_BYTES} from '@/formats/track/hapticTrack';
import {exportHapticTrack, getTrackFileName} from '../media/exportHapticTrack';
import type {PreparedMedia} from '../media/prepareMedia';
import {Button} from './Button';
import {TrackSavedDialog} from './TrackSavedDialog';

// A browser may read the file only after the user has chosen where to save it.
const DOWNLOAD_URL_LIFETIME_MS = 5 * 60 * 1000;

interface SaveTrackButtonProps {
  media: PreparedMedia;
  onError(message: string): void;
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export function SaveTrackButton({
  media,
  onError,
}: SaveTrackButtonProps): ReactElement {
  const [isSaving, startSaving] = useTransition();
  const [savedFile, setSavedFile] = useState<File | null>(null);

  async function saveTrack(): Promise<void> {
    const json = await exportHapticTrack(
      media.analysisFile,
      MAX_TRACK_SIZE_BYTES,
    );
    if (json === null) {
      return onError(
        'This is too long for one haptic track. Split it into shorter files.',
      );
    }
    const file = new File([json], getTrackFileName(media.title), {
      type: 'application/json',
    });
    downloadFile(file);
    setSavedFile(file);
  }

  return (
    <>
      <Button
        label="Save haptic track"
        icon="download"
        isDisabled={isSaving}
        onClick={() => startSaving(saveTrack)}
      />
      {savedFile && (
        <TrackSavedDialog file={savedFile} onClose={() => setSavedFile(null)} />
      )}
    </>
  );
}
