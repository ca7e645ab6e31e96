import {useEffect, useRef, type ReactElement} from 'react';
import {FeelingGuideSheet} from '@/components/help/FeelingGuideSheet';
import {BottomSheet} from '@/components/ui/BottomSheet';
import type {PlayerMode} from '@/hooks/player/usePlayerMode';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';
import {CaptionList} from './CaptionList';
import {OptionsList} from './OptionsList';

const NO_CAPTIONS_TEXT = {
  audio: 'This song has no lyrics yet.',
  video: 'This video has no captions yet.',
};

interface PlayerSheetsProps {
  session: PlayerSession;
  mode: PlayerMode;
}

export function PlayerSheets({session, mode}: PlayerSheetsProps): ReactElement {
  const {item, playback, captions} = session;
  const {openSheetName, setOpenSheetName} = mode;
  const pendingAction = useRef<(() => void) | null>(null);

  // The guide plays vibrations of its own.
  useEffect(() => {
    if (openSheetName === 'feelingGuide') {
      playback.pause();
    }
  }, [openSheetName, playback]);

  function closeSheet(): void {
    setOpenSheetName(null);
  }

  function closeSheetBefore(action: () => void): void {
    pendingAction.current = action;
    closeSheet();
  }

  function runPendingAction(): void {
    pendingAction.current?.();
    pendingAction.current = null;
  }

  function pickCaptionFile(): void {
    playback.pause();
    closeSheetBefore(captions.pickCaptionFile);
  }

  return (
    <>
      <BottomSheet
        title="Options"
        isOpen={openSheetName === 'options'}
        onClose={closeSheet}
        onClosed={runPendingAction}>
        <OptionsList
          session={session}
          mode={mode}
          onOpenSheet={name => closeSheetBefore(() => setOpenSheetName(name))}
        />
      </BottomSheet>
      <BottomSheet
        title="Captions and lyrics"
        subtitle={
          captions.hasCaptions ? undefined : NO_CAPTIONS_TEXT[item.kind]
        }
        isOpen={openSheetName === 'captions'}
        onClose={closeSheet}
        onClosed={runPendingAction}>
        <CaptionList
          session={session}
          onPickFile={pickCaptionFile}
          onRemoveFile={() => closeSheetBefore(captions.removeCaptionFile)}
        />
      </BottomSheet>
      <FeelingGuideSheet
        isOpen={openSheetName === 'feelingGuide'}
        onClose={closeSheet}
      />
    </>
  );
}
