import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollViewProps, TextInput } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';

interface DraftScroll {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollViewProps: ScrollViewProps;
  nameFieldRef: RefObject<TextInput | null>;
  handleGridLayout: (event: LayoutChangeEvent) => void;
  scrollToOptions: () => void;
}

/** Scrolls Image Arrange to a photo that was just added, and to the focused name field. */
export function useDraftScroll(imageCount: number): DraftScroll {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const nameFieldRef = useRef<TextInput>(null);
  const viewportHeight = useRef(0);
  const seenImageCount = useRef(imageCount);

  function scrollToOptions(): void {
    scrollViewRef.current?.scrollToEnd();
  }

  /** The keyboard shrinks the view and an error extends the content. iOS scrolls for neither. */
  function revealFocusedName(): void {
    if (nameFieldRef.current?.isFocused()) scrollToOptions();
  }

  function handleGridLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    seenImageCount.current = Math.min(seenImageCount.current, imageCount);
    if (imageCount === seenImageCount.current) return;
    const y = Math.max(0, layout.y + layout.height - viewportHeight.current);
    scrollViewRef.current?.scrollTo({ y });
  }

  const scrollViewProps: ScrollViewProps = {
    onLayout({ nativeEvent: { layout } }) {
      viewportHeight.current = layout.height;
      revealFocusedName();
    },
    onContentSizeChange: revealFocusedName,
    onTouchStart: () => (seenImageCount.current = imageCount),
  };

  return { scrollViewRef, scrollViewProps, nameFieldRef, handleGridLayout, scrollToOptions };
}
