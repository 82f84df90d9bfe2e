import { Fragment } from 'react';
import { View } from 'react-native';
import { Divider, Panel, Spread } from '../styles/layout';
import { space } from '../styles/theme';
import Text from './Text';

const padded = { paddingVertical: space.sm + 2 };
const atEnd = { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' };

/** Label and value rows. A row has a `value`, or a `content` of its own; falsy rows are skipped. */
export default function Rows({ rows }) {
  return (
    <Panel>
      {rows.filter(Boolean).map(({ label, value, content, color, spelt }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <Spread style={padded}>
            <Text variant="small">{label}</Text>
            <View style={atEnd}>
              {content ?? (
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
        </Fragment>
      ))}
    </Panel>
  );
}
