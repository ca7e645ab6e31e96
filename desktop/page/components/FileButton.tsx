import {useRef, type ReactElement} from 'react';
import {Button, type ButtonProps} from './Button';

export const MEDIA_FILE_TYPES = 'video/*,audio/*,.mkv';

interface FileButtonProps extends Omit<ButtonProps, 'onClick'> {
  accept: string;
  onFiles(files: File[]): void;
}

export function FileButton({
  accept,
  onFiles,
  ...buttonProps
}: FileButtonProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button {...buttonProps} onClick={() => inputRef.current?.click()} />
      <input
        ref={inputRef}
        hidden
        type="file"
        accept={accept}
        onChange={({target}) => {
          onFiles([...(target.files ?? [])]);
          // Otherwise choosing the same file again fires no event.
          target.value = '';
        }}
      />
    </>
  );
}
