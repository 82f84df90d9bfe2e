import { Children } from 'react';
import { useWindowDimensions } from 'react-native';
import { Cell, Wrap } from '../styles/layout';

const stretched = { alignItems: 'stretch' };

/** Side by side, or stacked when the text is large. */
export default function ButtonRow({ min = 120, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Wrap style={stretched}>
      {Children.map(children, (child) => child && <Cell $min={min * fontScale}>{child}</Cell>)}
    </Wrap>
  );
}
