import { useEffect, useRef, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** The fraction of the window's height that the header and the footer leave for the list, at least. */
const LIST_HEIGHT_RATIO = 0.6;
/** The fraction of the window's height that shows the rows just logged, when the card leaves room. */
const MARGIN_RATIO = 1 / 6;

interface CardScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The `onLayout` of the active set's card. */
  scrollToCard: (event: LayoutChangeEvent) => void;
}

/** Brings each new active set to the same position on screen. */
export function useCardScroll(activeRowId: string | null): CardScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrolledRowId = useRef<string | null>(null);
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  function scrollToCard({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The card also changes size while the user types, and scrolling then would hide the input.
    if (scrolledRowId.current === activeRowId) return;
    scrolledRowId.current = activeRowId;
    const freeHeight = Math.max(windowHeight * LIST_HEIGHT_RATIO - layout.height, 0);
    const margin = Math.min(windowHeight * MARGIN_RATIO, freeHeight);
    scrollRef.current?.scrollTo({ y: Math.max(layout.y - margin, 0), animated: !isMotionReduced });
  }

  useEffect(() => {
    if (activeRowId === null) scrolledRowId.current = null;
  }, [activeRowId]);

  return { scrollRef, scrollToCard };
}
