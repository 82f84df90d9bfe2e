import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDirection } from '../hooks/useDirection';
import CardViewer from '../screens/cards/CardViewer';
import ChangeForm from '../screens/changes/ChangeForm';
import Changes from '../screens/changes/Changes';
import Privacy from '../screens/settings/Privacy';
import Support from '../screens/support/Support';
import Tracker from '../screens/tracker/Tracker';
import Traveller from '../screens/wizard/Traveller';
import Wizard from '../screens/wizard/Wizard';
import NotificationService from '../services/notifications';
import links from './links';
import Tabs from './Tabs';

const Stack = createStackNavigator();
// Functions, so that each screen's code loads when it is first opened.
const SCREENS = {
  Tabs: () => Tabs,
  Wizard: () => Wizard,
  Traveller: () => Traveller,
  Tracker: () => Tracker,
  Changes: () => Changes,
  ChangeForm: () => ChangeForm,
  Support: () => Support,
  CardViewer: () => CardViewer,
  Privacy: () => Privacy,
};
const documentTitle = { enabled: false };

export default function Navigation() {
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const still = useReducedMotion() || Platform.OS === 'web';
  useEffect(() => {
    if (!ready) return undefined;
    return NotificationService.onEvent(({ applicationId, kind }) => {
      if (applicationId)
        navigation.navigate(kind === 'message' ? 'Support' : 'Tracker', { id: applicationId });
    });
  }, [ready, navigation]);
  return (
    <NavigationContainer
      ref={navigation}
      linking={links}
      direction={useDirection()}
      documentTitle={documentTitle}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: still ? 'none' : 'default',
        }}
      >
        {Object.entries(SCREENS).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
