import { createContext, use, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { ignore } from '../problem';

const MARGIN = 8;

const FocusContext = createContext<(field: View | null) => void>(ignore);

/** A field calls this with its view when it takes the focus, and with null when it loses it. */
export const useReportFocus = () => use(FocusContext);

/** Keeps the focused field in view, with the remark under it, when the keyboard opens or an error appears. */
export function FormScroll({ children, ...props }: ScrollViewProps) {
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const field = useRef<View>(null);
  const offset = useRef(0);
  const reportFocus = useCallback((view: View | null) => void (field.current = view), []);

  const reveal = () =>
    frame.current?.measureInWindow((_, frameTop, __, frameHeight) =>
      field.current?.measureInWindow((_, top, __, height) => {
        const hidden = top + height + MARGIN - (frameTop + frameHeight);
        if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden });
      }),
    );

  return (
    <View ref={frame} onLayout={reveal} style={styles.frame}>
      <ScrollView
        {...props}
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={reveal}
        onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
        scrollEventThrottle={50}
      >
        <FocusContext value={reportFocus}>{children}</FocusContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
