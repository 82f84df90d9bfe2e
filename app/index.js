// Hermes has no plural rules, and i18next would silently pick wrong forms. This must come first.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);
