import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { startScan } from '../../../scanner-page/camera';

const STYLE = { flex: 1, backgroundColor: 'black' };

/** The web twin runs the same scanner in the app's own page. */
export default function MrzCamera({ onRead, onError }) {
  const parent = useRef(null);
  const handleRead = useEffectEvent(onRead);
  const handleError = useEffectEvent(onError);

  useEffect(() => startScan(parent.current, { onRead: handleRead, onError: handleError }), []);

  return <View ref={parent} style={STYLE} />;
}
