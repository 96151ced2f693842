import QRCode from 'react-native-qrcode-svg';
import { brand } from '../../../shared/theme';

/** A code has 41 modules a side or more, so a tenth of its width is at least the four that a quiet zone needs. */
const QUIET_ZONE = 0.1;

/** Dark on white in both themes, as many scanners cannot read the reverse. `size` includes the quiet zone. */
export function QrSymbol({ raw, size }: { raw: string; size: number }) {
  return (
    <QRCode
      value={raw}
      size={size}
      quietZone={size * QUIET_ZONE}
      ecl="M"
      color={brand.ink}
      backgroundColor={brand.paper}
    />
  );
}
