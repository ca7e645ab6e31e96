import {useState, type ReactElement} from 'react';
import {ActionRow} from '@/components/ui/ActionRow';
import {BottomSheet} from '@/components/ui/BottomSheet';
import {RowGroup} from '@/components/ui/RowGroup';
import {SensationList} from './SensationList';
import {VibrationChecklist} from './VibrationChecklist';

const PAGE_HEADINGS = {
  sensations: {
    title: 'What am I feeling?',
    subtitle: 'Hold the phone in your palm and try each one.',
  },
  checklist: {
    title: "I can't feel anything",
    subtitle: 'The test plays three strong pulses.',
  },
};

interface FeelingGuideSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function FeelingGuideSheet(
  sheetProps: FeelingGuideSheetProps,
): ReactElement {
  const [page, setPage] = useState<keyof typeof PAGE_HEADINGS>('sensations');
  return (
    <BottomSheet
      {...sheetProps}
      {...PAGE_HEADINGS[page]}
      onClosed={() => setPage('sensations')}>
      {page === 'sensations' ? (
        <>
          <SensationList />
          <RowGroup fill="tonalFill">
            <ActionRow
              icon="life-buoy"
              title={PAGE_HEADINGS.checklist.title}
              hasChevron
              onPress={() => setPage('checklist')}
            />
          </RowGroup>
        </>
      ) : (
        <VibrationChecklist />
      )}
    </BottomSheet>
  );
}
