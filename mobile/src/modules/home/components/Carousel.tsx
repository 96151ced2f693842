import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Touchable } from '../../../shared/components/Touchable';
import { GUTTER, radius, themed, TOUCH } from '../../../shared/theme';

const GAP = 8;
const PEEK = 16;
/** A flick carries on for this many seconds before the nearest card is chosen. */
const COAST = 0.15;
/** The share of a card by which a swipe must move it. */
const THRESHOLD = 0.25;

interface Props {
  cards: ReactNode[];
  index: number;
  onIndex: (index: number) => void;
}

export function Carousel({ cards, index, onIndex }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = cards.length;
  const width = useWindowDimensions().width - 2 * GUTTER - (count > 1 ? PEEK : 0);
  const step = width + GAP;
  // The card in view is drawn first, since the others show an edge at most.
  const drawsAll = useDeferredValue(true, false);

  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index)), [position, index]);
  const sliding = useAnimatedStyle(() => {
    // The last card ends at the gutter, and the one before it peeks in from the left.
    const lastShift = count > 1 ? clamp(position.get() - (count - 2), 0, 1) * PEEK : 0;
    return { transform: [{ translateX: lastShift - position.get() * step }] };
  });

  const swipe = Gesture.Pan()
    .enabled(count > 1)
    .activeOffsetX([-10, 10])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => position.set(clamp(index - translationX / step, -0.1, count - 0.9)))
    .onEnd(({ translationX, velocityX }) => {
      const moved = -(translationX + velocityX * COAST) / step;
      const next = clamp(Math.abs(moved) > THRESHOLD ? index + Math.sign(moved) : index, 0, count - 1);
      position.set(withTiming(next));
      scheduleOnRN(onIndex, next);
    });

  return (
    <View style={styles.window}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>
          <Animated.View style={[styles.track, { width: count * step + 2 * GUTTER }, sliding]}>
            {cards.map((card, at) => (
              <View key={at} aria-hidden={at !== index} style={{ width }}>
                {(drawsAll || at === index) && card}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {count > 1 && (
        <Touchable
          aria-label={t('home.nextAccount', { position: index + 1, total: count })}
          onPress={() => onIndex((index + 1) % count)}
          style={styles.dots}
        >
          {cards.map((_, at) => (
            <View key={at} style={[styles.dot, at === index && styles.current]} />
          ))}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  window: { overflow: 'hidden', marginHorizontal: -GUTTER, marginBottom: -18 },
  track: { flexDirection: 'row', gap: GAP, paddingHorizontal: GUTTER, paddingBottom: 20 },
  dots: {
    minWidth: 2 * TOUCH,
    height: TOUCH,
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: -26,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colors.muted },
  current: { width: 20, backgroundColor: colors.primary },
}));
