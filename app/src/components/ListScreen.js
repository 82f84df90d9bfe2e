import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from '../styles/layout';
import { space } from '../styles/theme';
import Text from './Text';

export function ListScreen({ children }) {
  const { top } = useSafeAreaInsets();
  return <Page style={{ paddingTop: top }}>{children}</Page>;
}

export function ListTitle({ children }) {
  return (
    <Text role="heading" aria-level={1} variant="display" style={{ marginTop: space.xl }}>
      {children}
    </Text>
  );
}
