import { createContext, use, useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

const Covered = createContext(false);

/** A modal is a window above everything, so it has to step aside by itself while its screen is covered. */
export const useCovered = () => use(Covered);

/** Shows `cover` in place of its children, which keep their state but cannot be seen, read aloud or touched. */
export function Layers({ cover, children }: { cover: ReactNode; children: ReactNode }) {
  const hidden = Boolean(cover);
  const covered = useCovered() || hidden;

  useEffect(() => {
    if (hidden) Keyboard.dismiss();
  }, [hidden]);

  // `inert` keeps a browser's keyboard focus out as well.
  const reach = { 'aria-hidden': hidden, inert: hidden };
  return (
    <View style={styles.fill}>
      <View {...reach} collapsable={false} style={[styles.fill, hidden && styles.hidden]}>
        <Covered value={covered}>{children}</Covered>
      </View>
      {hidden && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { opacity: 0, pointerEvents: 'none' } });
