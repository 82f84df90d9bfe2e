import { memo } from 'react';
import { View } from 'react-native';
import { Divider, Panel, Spread } from '../styles/layout';
import { space } from '../styles/theme';
import Difference from './changes/Difference';
import Text from './Text';

const padded = { paddingVertical: space.sm + 2 };
const atEnd = { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' };

const Line = memo(function Line({ first, label, before, value, color, spelt }) {
  return (
    <>
      {!first && <Divider />}
      <Spread style={padded}>
        <Text variant="small">{label}</Text>
        <View style={atEnd}>
          {before && before !== value ? (
            <Difference before={before} after={value} spelt={spelt} />
          ) : (
            <Text
              variant={spelt ? 'code' : 'value'}
              direction={spelt ? 'ltr' : undefined}
              color={color}
              align="end"
            >
              {value}
            </Text>
          )}
        </View>
      </Spread>
    </>
  );
});

/** Rows of `{ label, value }`, with `before` where the value changes. Falsy rows are skipped. */
export default function Rows({ rows }) {
  return (
    <Panel>
      {rows.filter(Boolean).map((row, index) => (
        <Line key={row.label} first={index === 0} {...row} />
      ))}
    </Panel>
  );
}
