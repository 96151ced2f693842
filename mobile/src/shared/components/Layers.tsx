import { createContext, use, useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

const Covered = createContext(false);

/** A sheet or a dialog is drawn outside its screen, so it has to step aside by itself while that is covered. */
export const useCovered = () => use(Covered);

/** The props of a view that a screen reader may have to skip. `inert` keeps a browser's keyboard focus out as well. */
export const outOfReach = (out: boolean) => ({ 'aria-hidden': out, inert: out, collapsable: false });

/** Shows `cover` in place of its children, which keep their state but cannot be seen, read aloud or touched. */
export function Layers({ cover, children }: { cover: ReactNode; children: ReactNode }) {
  const hidden = Boolean(cover);
  const covered = useCovered() || hidden;

  useEffect(() => {
    if (hidden) Keyboard.dismiss();
  }, [hidden]);

  return (
    <View style={styles.fill}>
      <View {...outOfReach(hidden)} style={[styles.fill, hidden && styles.hidden]}>
        <Covered value={covered}>{children}</Covered>
      </View>
      {hidden && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { opacity: 0, pointerEvents: 'none' } });
