// Hermes lacks both, and nanoid and i18next look for them as they load.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { createPhoneServices } from './src/services/phone';
import { createStore } from './src/store';

// The store starts with the process, since the service may run it with no screen at all.
const store = createStore(createPhoneServices());

AppRegistry.registerComponent('Towline', () => () => createElement(App, { store }));
