import { formatXof, type QrPayload } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { G, Rect, Text } from 'react-native-svg';
import type { OnDrawn } from '../../../domain/qr/useDrawing';
import { LeafShape } from '../../../shared/components/Leaf';
import { inTwoLines } from '../../../shared/names';
import { brand, fonts, palettes } from '../../../shared/theme';
import { PngCanvas } from './PngCanvas';
import { QrSymbol } from './QrSymbol';

/** A6 at 300 dots an inch. */
const WIDTH = 1240;
const HEIGHT = 1748;
const SYMBOL = 1040;
const TEXT_WIDTH = 1100;
/** The width of an average heavy capital, as a share of the font's size. */
const LETTER_WIDTH = 0.68;

interface LineProps {
  y: number;
  size: number;
  fill: string;
  light?: boolean;
  children: string;
}

// A browser draws the picture without the page's fonts, so the weight and a fallback are named too.
const fontOf = (light?: boolean) => ({
  fontFamily: `${light ? fonts.regular : fonts.heavy}, sans-serif`,
  fontWeight: Platform.OS === 'web' && !light ? 'bold' : undefined,
});

function Line({ y, size, fill, light, children }: LineProps) {
  const fontSize = light ? size : Math.min(size, TEXT_WIDTH / (children.length * LETTER_WIDTH));
  return (
    <Text x={WIDTH / 2} textAnchor="middle" {...{ y, fill, fontSize }} {...fontOf(light)}>
      {children}
    </Text>
  );
}

export function PrintableCard({ code, onDrawn }: { code: QrPayload; onDrawn: OnDrawn }) {
  const { t } = useTranslation();
  const names = inTwoLines(code.name, 24);
  const nameSize = names.length > 1 ? 56 : 76;
  const top = 1440 - (names.length - 1) * 34 - (code.amount ? 56 : 0);

  return (
    <PngCanvas width={WIDTH} height={HEIGHT} onDrawn={onDrawn}>
      <Rect width={WIDTH} height={250} fill={brand.fill} />
      <G transform="translate(325 30) scale(1.9)">
        <LeafShape />
      </G>
      <Text x={510} y={165} fontSize={116} fill={brand.onFill} {...fontOf()}>
        Kinkeli
      </Text>
      <G transform={`translate(${(WIDTH - SYMBOL) / 2} 280)`}>
        <QrSymbol raw={code.raw} size={SYMBOL} />
      </G>
      {names.map((line, index) => (
        <Line key={index} y={top + index * 68} size={nameSize} fill={brand.ink}>
          {line}
        </Line>
      ))}
      {code.amount !== undefined && (
        <Line y={top + names.length * 68 + 56} size={100} fill={brand.fill}>
          {formatXof(code.amount)}
        </Line>
      )}
      <Line light y={1650} size={38} fill={palettes.light.muted}>
        {t('myQr.cardLine')}
      </Line>
      <Rect y={HEIGHT - 28} width={WIDTH} height={28} fill={brand.leaf} />
    </PngCanvas>
  );
}
