import { createContext, use, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { offsetToReveal, RANKS, type Rank, type Span } from '../reveal';

interface Claims {
  make(view: View, rank: Rank): void;
  drop(view: View): void;
}

const ClaimsContext = createContext<Claims | null>(null);

/** Gives the ref for a view that the page should keep in sight. With no rank it asks for nothing. */
export function useKeptInView(rank: Rank | null) {
  const claims = use(ClaimsContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!view || !rank) return;
    claims?.make(view, rank);
    return () => claims?.drop(view);
  }, [claims, rank]);
  return ref;
}

const spanOf = (view: View | null | undefined) =>
  view &&
  new Promise<Span>((resolve) => view.measureInWindow((_, top, __, height) => resolve({ top, bottom: top + height })));

/** Keeps the field that matters in view, with its remark, when the keyboard, a notice or an error takes room. */
export function FormScroll({
  children,
  style,
  refreshControl,
}: Pick<ScrollViewProps, 'children' | 'style' | 'refreshControl'>) {
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const claims = useMemo(() => {
    /** In the order in which they were made. */
    const ranks = new Map<View, Rank>();
    const viewsOf = (rank: Rank) => [...ranks.keys()].filter((view) => ranks.get(view) === rank);

    async function reveal(mayGoUp: boolean) {
      const rank = RANKS.find((one) => viewsOf(one).length > 0);
      if (!rank) return;
      const views = [
        frame.current,
        content.current,
        viewsOf(rank).at(rank === 'visited' ? -1 : 0),
        viewsOf('notice').at(-1),
      ];
      const [viewport, page, field, notice] = await Promise.all(views.map(spanOf));
      if (!viewport || !page || !field) return;
      const offset = offsetToReveal(viewport, field, rank, notice);
      if (offset > 0 || (offset < 0 && mayGoUp)) scroll.current?.scrollTo({ y: viewport.top - page.top + offset });
    }

    return {
      make(view: View, rank: Rank) {
        ranks.set(view, rank);
        // Only an error brings back someone who has scrolled past the field.
        if (rank === 'wrong' || rank === 'notice') void reveal(rank === 'wrong');
      },
      drop: (view: View) => void ranks.delete(view),
      onLayout: () => void reveal(false),
    };
  }, []);

  return (
    <View ref={frame} onLayout={claims.onLayout} style={styles.frame}>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.tall}
      >
        <View ref={content} onLayout={claims.onLayout} style={[styles.tall, style]}>
          <ClaimsContext value={claims}>{children}</ClaimsContext>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, flexShrink: 1 }, tall: { flexGrow: 1 } });
