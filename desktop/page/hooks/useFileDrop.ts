import {useEffect, useEffectEvent, useState} from 'react';

/** Accepts files anywhere in the window. Returns whether files are being dragged over it. */
export function useFileDrop(onFiles: (files: File[]) => void): boolean {
  // Each element that the pointer crosses fires its own pair of events.
  const [dragDepth, setDragDepth] = useState(0);
  const reportFiles = useEffectEvent(onFiles);

  useEffect(() => {
    const subscription = new AbortController();

    function addDragListener(
      eventType: 'dragenter' | 'dragleave' | 'dragover' | 'drop',
      listener: (dataTransfer: DataTransfer) => void,
    ): void {
      window.addEventListener(
        eventType,
        event => {
          if (event.dataTransfer?.types.includes('Files')) {
            event.preventDefault();
            listener(event.dataTransfer);
          }
        },
        {signal: subscription.signal},
      );
    }

    addDragListener('dragenter', () => setDragDepth(depth => depth + 1));
    addDragListener('dragleave', () => setDragDepth(depth => depth - 1));
    addDragListener('dragover', dataTransfer => {
      dataTransfer.dropEffect = 'copy';
    });
    addDragListener('drop', ({files}) => {
      setDragDepth(0);
      reportFiles([...files]);
    });
    return () => subscription.abort();
  }, []);

  return dragDepth > 0;
}
