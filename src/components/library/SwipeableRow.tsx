import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {SwipeActions} from './SwipeActions';

interface SwipeableRowProps {
  mediaId: string;
  /** True from the start of a swipe. The row closes when this becomes false. */
  isSwiped: boolean;
  onSwipedChange(isSwiped: boolean): void;
  onRename(): void;
  onDelete(): void;
  children: ReactNode;
}

export function SwipeableRow({
  mediaId,
  isSwiped,
  onSwipedChange,
  onRename,
  onDelete,
  children,
}: SwipeableRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable?.close() : undefined;
  }, [isSwiped]);
  // FlashList reuses a row for another item, which must not inherit the open state.
  useEffect(() => swipeableRef.current?.reset(), [mediaId]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      onSwipeableClose={() => onSwipedChange(false)}
      renderRightActions={(_progress, translation) => (
        <SwipeActions
          rowTranslation={translation}
          isRevealed={isSwiped}
          onRename={onRename}
          onDelete={onDelete}
        />
      )}>
      {children}
    </Swipeable>
  );
}
