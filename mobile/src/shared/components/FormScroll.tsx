import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { ignore } from '../problem';

const MARGIN = 8;

const FocusContext = createContext<(field: View | null) => void>(ignore);

/** Gives the ref for a field's outer view. */
export function useKeptInView(focused: boolean) {
  const reportFocus = use(FocusContext);
  const field = useRef<View>(null);
  useEffect(() => {
    if (!focused) return;
    reportFocus(field.current);
    return () => reportFocus(null);
  }, [focused, reportFocus]);
  return field;
}

const edgesOf = (view: View | null) =>
  view &&
  new Promise<{ top: number; bottom: number }>((resolve) =>
    view.measureInWindow((_, top, __, height) => resolve({ top, bottom: top + height })),
  );

/** Keeps the focused field in view, with the remark under it, when the keyboard opens or an error appears. */
export function FormScroll({
  children,
  style,
  refreshControl,
}: Pick<ScrollViewProps, 'children' | 'style' | 'refreshControl'>) {
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const field = useRef<View>(null);
  const content = useRef<View>(null);
  const reportFocus = useCallback((view: View | null) => void (field.current = view), []);

  function reveal() {
    void Promise.all([frame, content, field].map(({ current }) => edgesOf(current))).then(
      ([viewport, page, focused]) => {
        if (!viewport || !page || !focused || focused.bottom + MARGIN <= viewport.bottom) return;
        scroll.current?.scrollTo({ y: focused.bottom + MARGIN - page.top - (viewport.bottom - viewport.top) });
      },
    );
  }

  return (
    <View ref={frame} onLayout={reveal} style={styles.frame}>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.tall}
      >
        <View ref={content} onLayout={reveal} style={[styles.tall, style]}>
          <FocusContext value={reportFocus}>{children}</FocusContext>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, tall: { flexGrow: 1 } });
