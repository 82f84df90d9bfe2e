import { TapCenter } from '../styles/controls';
import { Row } from '../styles/layout';
import { colors, radius, shadows, space } from '../styles/theme';
import Text from './Text';

const track = { padding: space.xs, borderRadius: radius.button, backgroundColor: colors.panel };
const segment = { flex: 1, paddingHorizontal: space.xs, borderRadius: radius.field };
const raised = { ...segment, boxShadow: shadows.raised, backgroundColor: colors.white };

export default function Segments({ options, value, onChange }) {
  return (
    <Row $gap="xs" role="tablist" style={track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <TapCenter
            key={option.value}
            role="tab"
            aria-selected={selected}
            style={selected ? raised : segment}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="value"
              align="center"
              color={selected ? colors.accentStrong : colors.muted}
            >
              {option.label}
            </Text>
          </TapCenter>
        );
      })}
    </Row>
  );
}
