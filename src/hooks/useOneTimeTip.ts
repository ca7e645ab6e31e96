import {useSetting} from './useSetting';

interface OneTimeTip {
  isTipVisible: boolean;
  dismissTip(): void;
}

export function useOneTimeTip(tipId: string): OneTimeTip {
  const [seenTips, setSeenTips] = useSetting('seenTips');
  const isTipVisible = !seenTips.includes(tipId);

  function dismissTip(): void {
    if (isTipVisible) {
      setSeenTips([...seenTips, tipId]);
    }
  }

  return {isTipVisible, dismissTip};
}
