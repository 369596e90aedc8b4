import { createInstance } from 'i18next';

import { en } from './en';

const i18n = createInstance();

// React Native renders strings as plain text, so HTML escaping would corrupt names such as "L-sit & dip".
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
