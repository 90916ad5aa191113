import {createContext, useCallback, useRef, type RefObject} from 'react';
import {ScrollView, type ScrollViewProps, type View} from 'react-native';
import {spacing} from '../../constants/theme';

/** Scrolls a field into view. Of fields that ask together, the topmost wins. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

const REQUEST_WINDOW_MS = 60;

export function FormScrollView(props: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const requestedOffsets = useRef<number[]>([]);

  const scrollToField = useCallback((field: View) => {
    const scrollToTopmostField = () =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, Math.min(...requestedOffsets.current.splice(0)) - spacing.xxl),
      });
    if (contentRef.current) {
      field.measureLayout(contentRef.current, (_left, top) => {
        if (requestedOffsets.current.push(top) === 1) {
          setTimeout(scrollToTopmostField, REQUEST_WINDOW_MS);
        }
      });
    }
  }, []);

  return (
    <ScrollToFieldContext value={scrollToField}>
      <ScrollView
        ref={scrollRef}
        innerViewRef={contentRef as RefObject<View>}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </ScrollToFieldContext>
  );
}
