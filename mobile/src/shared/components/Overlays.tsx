// Sheets are ordinary views, because a native modal is a window of its own. iOS shows none while a picker is closing,
// can freeze when two close together, and leaves it out of the switcher's blur. Android opens no keyboard as it appears.
import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useCallback, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { outOfReach, useCovered } from './Layers';

type Place = (id: string, content: ReactNode) => void;

const Host = createContext<Place>(() => {
  throw new Error('An overlay needs <Overlays> above it.');
});

/** Draws each `Overlay` among its children above them all, in the order of opening. Only the top one can be used. */
export function Overlays({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const place = useCallback<Place>(
    (id, content) =>
      setOpen((before) => {
        const after = new Map(before).set(id, content);
        if (!content) after.delete(id);
        return after;
      }),
    [],
  );

  return (
    <Host value={place}>
      <View style={styles.fill}>
        <View {...outOfReach(open.size > 0)} style={styles.fill}>
          {children}
        </View>
        {[...open].map(([id, content], index) => (
          <View key={id} {...outOfReach(index < open.size - 1)} style={StyleSheet.absoluteFill}>
            {content}
          </View>
        ))}
      </View>
    </Host>
  );
}

/** Has its children drawn over the whole screen, tab bar included, except while its own screen is covered. */
export function Overlay({ children }: { children: ReactNode }) {
  const place = use(Host);
  const navigation = use(NavigationContext);
  const id = useId();
  const shown = !useCovered();

  useLayoutEffect(() => {
    if (!shown) return;
    Keyboard.dismiss();
    return () => place(id, null);
  }, [place, id, shown]);

  useLayoutEffect(() => {
    if (shown) place(id, <NavigationContext value={navigation}>{children}</NavigationContext>);
  }, [place, id, shown, navigation, children]);

  return null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
