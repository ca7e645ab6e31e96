import type {ReactElement} from 'react';
import {CaptionSizeRow} from '@/components/settings/CaptionSizeRow';
import {ActionRow} from '@/components/ui/ActionRow';
import {RadioRow} from '@/components/ui/RadioRow';
import {RowGroup} from '@/components/ui/RowGroup';
import type {PlayerSession} from '@/hooks/player/usePlayerSession';

interface CaptionListProps {
  session: PlayerSession;
  onPickFile(): void;
  onRemoveFile(): void;
}

/** The content of the captions sheet. */
export function CaptionList({
  session: {item, captions},
  onPickFile,
  onRemoveFile,
}: CaptionListProps): ReactElement {
  return (
    <>
      {captions.hasCaptions && (
        <RowGroup fill="tonalFill">
          {captions.options.map((option, index) => (
            <RadioRow
              key={index}
              title={option.label}
              maxLineCount={2}
              isSelected={option === captions.selectedOption}
              onSelect={() => captions.selectCaptions(option.selection)}
            />
          ))}
          <CaptionSizeRow />
        </RowGroup>
      )}
      {!item.isSample && (
        <RowGroup fill="tonalFill">
          <ActionRow
            icon="file-plus"
            title={captions.fileCues ? 'Choose another file' : 'Add a file'}
            description="SRT or VTT captions, or LRC lyrics"
            hasChevron
            onPress={onPickFile}
          />
          {captions.fileCues && (
            <ActionRow
              icon="file-minus"
              title="Remove the file"
              isDestructive
              onPress={onRemoveFile}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
