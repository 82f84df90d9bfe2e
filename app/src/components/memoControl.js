import { memo } from 'react';
import useStableCallback from '../hooks/useStableCallback';

/** Like memo, but a new function for the `handler` prop is no reason to redraw. */
export default function memoControl(Control, handler = 'onPress') {
  const Memoised = memo(Control);
  return function StableControl(props) {
    const stable = useStableCallback(props[handler]);
    return <Memoised {...props} {...{ [handler]: stable }} />;
  };
}
