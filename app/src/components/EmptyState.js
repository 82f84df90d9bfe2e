import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Centered } from '../styles/layout';
import { colors } from '../styles/theme';
import Text, { Heading } from './Text';

const QR_EYES = [
  [66, 40],
  [94, 40],
  [66, 68],
];

const DRAWINGS = {
  card: (
    <G>
      <Rect x={50} y={14} width={80} height={122} rx={16} fill={colors.navyLight} />
      <Rect x={56} y={22} width={68} height={106} rx={11} fill={colors.white} />
      {QR_EYES.map(([x, y]) => (
        <Rect
          key={`${x}-${y}`}
          x={x + 2}
          y={y + 2}
          width={16}
          height={16}
          rx={3}
          stroke={colors.navy}
          strokeWidth={4}
          fill="none"
        />
      ))}
      <Path d="M94 68h8v8h-8zM106 68h8v8h-8zM100 80h8v8h-8z" fill={colors.accent} />
      <Rect x={66} y={100} width={48} height={6} rx={3} fill={colors.border} />
      <Rect x={74} y={111} width={32} height={6} rx={3} fill={colors.border} />
      <Circle cx={132} cy={108} r={18} fill={colors.accent} />
      <Path
        d="M124 108l6 6 11-12"
        stroke={colors.white}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  ),
  chat: (
    <G>
      <Path
        d="M48 36h60a14 14 0 0 1 14 14v20a14 14 0 0 1-14 14H62l-16 13V84a14 14 0 0 1-12-14V50a14 14 0 0 1 14-14z"
        fill={colors.navyLight}
      />
      <Path
        d="M96 72h40a12 12 0 0 1 12 12v16a12 12 0 0 1-10 12v12l-14-12H96a12 12 0 0 1-12-12V84a12 12 0 0 1 12-12z"
        fill={colors.accent}
      />
      {[102, 116, 130].map((x) => (
        <Circle key={x} cx={x} cy={92} r={4} fill={colors.white} />
      ))}
    </G>
  ),
};

export default function EmptyState({ drawing = 'card', title, text }) {
  return (
    <Centered $gap="sm">
      <Svg aria-hidden width={180} height={150} viewBox="0 0 180 150">
        <Circle cx={90} cy={75} r={72} fill={colors.accentTint} />
        {DRAWINGS[drawing]}
      </Svg>
      <Heading align="center">{title}</Heading>
      <Text color={colors.muted} align="center">
        {text}
      </Text>
    </Centered>
  );
}
