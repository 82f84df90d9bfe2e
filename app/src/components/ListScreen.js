import { useIsFocused } from '@react-navigation/native';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from '../styles/layout';
import { space } from '../styles/theme';
import Text from './Text';

export function ListScreen({ children }) {
  const { top } = useSafeAreaInsets();
  // A browser keeps the other tab in the page, where the keyboard could still reach it.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <Page style={{ paddingTop: top, display: hidden ? 'none' : 'flex' }}>{children}</Page>;
}

export function ListTitle({ children }) {
  return (
    <Text role="heading" aria-level={1} variant="display" style={{ marginTop: space.xl }}>
      {children}
    </Text>
  );
}
