import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import MyCards from '../screens/home/MyCards';
import Settings from '../screens/settings/Settings';
import { Divider, Row } from '../styles/layout';
import { colors, space } from '../styles/theme';

const Tab = createBottomTabNavigator();
const TABS = {
  MyCards: { icon: 'home', label: 'home.tab' },
  Settings: { icon: 'settings', label: 'settings.title' },
};
const tab = { flex: 1, alignItems: 'center', paddingVertical: space.sm };

// The stock bar has a fixed height, which clips tall scripts and large text.
function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <Divider />
      <Row role="tablist" style={{ paddingBottom: bottom, backgroundColor: colors.white }}>
        {state.routes.map(({ name }, index) => {
          const selected = index === state.index;
          return (
            <Touchable
              key={name}
              testID={`tab-${name}`}
              role="tab"
              aria-selected={selected}
              style={tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon
                name={TABS[name].icon}
                size={24}
                color={selected ? colors.accent : colors.ahead}
              />
              <Text variant="tiny" color={selected ? colors.accentStrong : colors.muted}>
                {t(TABS[name].label)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

export default function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="MyCards" component={MyCards} />
      <Tab.Screen name="Settings" getComponent={() => Settings} />
    </Tab.Navigator>
  );
}
