import { create } from 'qrcode/lib/core/qrcode';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/theme';

const QUIET_ZONE = 4;
const square = { width: '100%', aspectRatio: 1 };

function draw(payload) {
  const { size, data } = create(payload).modules;
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${(index % size) + QUIET_ZONE} ${Math.floor(index / size) + QUIET_ZONE}h1v1h-1z` : '',
  );
  return { side: size + 2 * QUIET_ZONE, path: squares.join('') };
}

/** Redraws the code that was read from the official document, sharp at any size. */
export default function QrCode({ payload, label, style }) {
  const { side, path } = useMemo(() => draw(payload), [payload]);
  return (
    <View accessible role="img" aria-label={label} style={[square, style]}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={colors.white} />
        <Path d={path} fill={colors.black} />
      </Svg>
    </View>
  );
}
