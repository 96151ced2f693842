import type { Country } from '@kinkeli/core';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { themed } from '../theme';

const GREEN = '#0B8A4B';
const YELLOW = '#FCD116';
const RED = '#D7282F';
const ORANGE = '#F07818';
const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** From that corner to the bottom right one: each layer paints over the one before. */
const from = (x: number, y: number) => `M${x} ${y}H30V20H${x}Z`;
const star = (x: number, y: number) => `M${x} ${y - 3.5}l2.1 6.3-5.4-3.9h6.6l-5.4 3.9Z`;

type Layer = [color: string, path: string];
const upright = (...colors: string[]) => colors.map((color, index): Layer => [color, from(index * 10, 0)]);
const lying = (...colors: string[]) =>
  colors.map((color, index): Layer => [color, from(0, (index * 20) / colors.length)]);

const FLAGS: Record<Country, Layer[]> = {
  BJ: [...lying(YELLOW, RED), [GREEN, 'M0 0H12V20H0Z']],
  BF: [...lying(RED, GREEN), [YELLOW, star(15, 10)]],
  CI: upright(ORANGE, WHITE, GREEN),
  GW: [...lying(YELLOW, GREEN), [RED, 'M0 0H10V20H0Z'], [BLACK, star(5, 10)]],
  ML: upright(GREEN, YELLOW, RED),
  NE: [...lying(ORANGE, WHITE, GREEN), [ORANGE, 'M12.5 10a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0Z']],
  SN: [...upright(GREEN, YELLOW, RED), [GREEN, star(15, 10)]],
  TG: [...lying(GREEN, YELLOW, GREEN, YELLOW, GREEN), [RED, 'M0 0H12V12H0Z'], [WHITE, star(6, 6)]],
};

/** Drawn, since older Android phones have no flag emoji. */
export function Flag({ country, height = 18 }: { country: Country; height?: number }) {
  return (
    <View aria-hidden style={useStyles().flag}>
      <Svg width={height * 1.5} height={height} viewBox="0 0 30 20">
        {FLAGS[country]?.map(([fill, d]) => (
          <Path key={d} fill={fill} d={d} />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = themed((colors) => ({
  flag: { overflow: 'hidden', borderRadius: 3, borderWidth: 1, borderColor: colors.border },
}));
