import { Children } from 'react';
import { View } from 'react-native';
import { Wrap } from '../styles/layout';

const stretched = { alignItems: 'stretch' };
const cell = { flexGrow: 1, minWidth: 104, maxWidth: '100%' };
const closeCell = { ...cell, minWidth: 0 };

/** Side by side while their words fit, and stacked once they don't. `links` sit closer. */
export default function ButtonRow({ links, children }) {
  return (
    <Wrap style={[stretched, links && { rowGap: 0 }]}>
      {Children.map(
        children,
        (child) => child && <View style={links ? closeCell : cell}>{child}</View>,
      )}
    </Wrap>
  );
}
