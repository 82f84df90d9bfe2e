import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBar } from '../styles/layout';
import { space, TARGET } from '../styles/theme';
import { IconButton } from './Button';
import Text from './Text';

function Header({ title, onBack, closes }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <HeaderBar $gap="sm" style={{ paddingTop: top + space.md }}>
      <IconButton
        icon={closes ? 'close' : 'arrow-back'}
        label={t(closes ? 'common.close' : 'common.goBack')}
        onPress={onBack}
      />
      <Text
        role="heading"
        aria-level={1}
        variant="heading"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={{ flex: 1 }}
      >
        {title}
      </Text>
      <View style={{ width: TARGET / 2 }} />
    </HeaderBar>
  );
}

export default memo(Header);
