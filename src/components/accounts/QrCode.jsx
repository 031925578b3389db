import qrcode from 'qrcode-generator';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/index.js';

const SIZE = 200;
const SMALLEST_THAT_FITS = 0;
const QUIET_ZONE = 4;

const drawingOf = text => {
  const code = qrcode(SMALLEST_THAT_FITS, 'M');
  code.addData(text);
  code.make();
  const places = Array.from({ length: code.getModuleCount() }, (_, place) => place);
  const squares = places.flatMap(row =>
    places
      .filter(column => code.isDark(row, column))
      .map(column => `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`),
  );
  return { side: places.length + 2 * QUIET_ZONE, path: squares.join('') };
};

/** Dark on light in both themes, which is what scanners expect. */
const QrCode = ({ text, label }) => {
  const { stage, onStage } = useColors();
  const { side, path } = drawingOf(text);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={2} fill={onStage} />
        <Path d={path} fill={stage} />
      </Svg>
    </View>
  );
};

export default memo(QrCode);
