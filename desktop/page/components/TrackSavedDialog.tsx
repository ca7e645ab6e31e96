import {useEffect, useRef, useState, type ReactElement} from 'react';
import {formatByteCount} from '@/utils/formatByteCount';
import {Button} from './Button';

interface TrackSavedDialogProps {
  file: File;
  onClose(): void;
}

export function TrackSavedDialog({
  file,
  onClose,
}: TrackSavedDialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [copyResult, setCopyResult] = useState('');
  const linkMarkup = `<link rel="haptic-track" href="${file.name}">`;

  useEffect(() => dialogRef.current?.showModal(), []);

  function copyMarkup(): void {
    navigator.clipboard.writeText(linkMarkup).then(
      () => setCopyResult('Copied'),
      () => setCopyResult('Copying is blocked. Select the line and copy it.'),
    );
  }

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby="track-saved-title"
      onClose={onClose}>
      <h2 id="track-saved-title" className="headline">
        Haptic track saved
      </h2>
      <p className="secondary">
        {`Put ${file.name} (${formatByteCount(file.size)}) beside your page, and paste this line into the page’s head. Visitors feel it in Tunefelt’s browser.`}
      </p>
      <code>{linkMarkup}</code>
      <div className="toolbar">
        <p role="status" className="caption toolbar-text">
          {copyResult}
        </p>
        <Button label="Copy the line" icon="copy" onClick={copyMarkup} />
        <Button
          isAccent
          label="Done"
          onClick={() => dialogRef.current?.close()}
        />
      </div>
    </dialog>
  );
}
