import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView } from 'react-native';
import { colors, gradients } from '../styles/theme';
import { StatusBanners } from './CommonNotices';
import Header from './Header';
import Scroller from './Scroller';

// One element for every render, which React then skips.
const banners = <StatusBanners />;
const fill = { flex: 1 };
const backdrop = { flex: 1, backgroundColor: colors.navy };

/** The gradient and the header, for screens that arrange their own body. */
export function FlowFrame({ title, onBack, closes, children }) {
  const navigation = useNavigation();
  return (
    <LinearGradient {...gradients.flow} style={backdrop}>
      <KeyboardAvoidingView behavior="padding" style={fill}>
        <Header title={title} closes={closes} onBack={onBack ?? navigation.goBack} />
        {children}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

/** A new `page` starts at the top. */
export default function FlowScreen({ page, children, ...frame }) {
  return (
    <FlowFrame {...frame}>
      <Scroller key={page}>
        {banners}
        {children}
      </Scroller>
    </FlowFrame>
  );
}
