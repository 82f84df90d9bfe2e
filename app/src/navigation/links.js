import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

export default {
  prefixes: [createURL('/')],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { initialRouteName: 'MyCards', screens: { MyCards: '', Settings: 'settings' } },
      Wizard: 'drafts/:id',
      Traveller: 'drafts/:id/travellers/:travellerId',
      Tracker: 'applications/:id',
      Changes: 'applications/:id/changes',
      ChangeForm:
        'applications/:id/changes/:kind(dates|traveller|passport|flight|accommodation|contact)',
      Support: 'applications/:id/support',
      CardViewer: 'applications/:id/cards',
      Privacy: 'privacy',
    },
  },
};
