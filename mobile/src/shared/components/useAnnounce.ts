import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useCovered } from './Layers';

/** Has a screen reader say the text when it appears or changes. iOS has no live regions. */
export function useAnnounce(text: string | false | null | undefined) {
  const covered = useCovered();
  useEffect(() => {
    if (text && !covered) AccessibilityInfo.announceForAccessibility(text);
  }, [text, covered]);
}
