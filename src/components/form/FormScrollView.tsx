import {createContext, useCallback, useRef} from 'react';
import {ScrollView, type ScrollViewProps, type View} from 'react-native';
import {spacing} from '../../constants/theme';

/** Scrolls a field into view. Of fields that ask together, the topmost wins. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

const REQUEST_WINDOW_MS = 60;

/** Both renderers implement `getInnerViewRef`, which the typings omit; react-native-web has no `innerViewRef` prop. */
type ScrollViewHandle = ScrollView & {getInnerViewRef(): View | null};

export function FormScrollView(props: ScrollViewProps) {
  const scrollRef = useRef<ScrollViewHandle>(null);
  const requestedOffsets = useRef<number[]>([]);

  const scrollToField = useCallback((field: View) => {
    const scrollToTopmostField = () =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, Math.min(...requestedOffsets.current.splice(0)) - spacing.xxl),
      });
    const contentView = scrollRef.current?.getInnerViewRef();
    if (contentView) {
      field.measureLayout(contentView, (_left, top) => {
        if (requestedOffsets.current.push(top) === 1) {
          setTimeout(scrollToTopmostField, REQUEST_WINDOW_MS);
        }
      });
    }
  }, []);

  return (
    <ScrollToFieldContext value={scrollToField}>
      <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled" {...props} />
    </ScrollToFieldContext>
  );
}
