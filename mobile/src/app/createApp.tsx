import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { createStore } from '../domain/root/createStore';
import { ServicesContext } from '../domain/store/hooks';
import type { Outside } from '../services/outside';
import { BalancePrivacy } from './BalancePrivacy';
import { Display } from './Display';
import { Gate } from './Gate';
import { loadFonts, Ready } from './Ready';

export function createApp(outside: Outside): ComponentType {
  // First, so that the system reads them while the store is built.
  const fontsRead = loadFonts();
  const { store, services } = createStore(outside);

  return function App() {
    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={services.i18n}>
            <Ready fontsRead={fontsRead}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <BalancePrivacy>
                  <Display>
                    <Gate />
                  </Display>
                </BalancePrivacy>
              </SafeAreaProvider>
            </Ready>
          </I18nextProvider>
        </ServicesContext>
      </Provider>
    );
  };
}
