import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { createStore } from '../domain/root/createStore';
import { ServicesContext } from '../domain/store/hooks';
import type { Outside } from '../services/outside';
import { BalancePrivacy } from './BalancePrivacy';
import { Gate } from './Gate';
import { Ready } from './Ready';

export function createApp(outside: Outside): ComponentType {
  const { store, services } = createStore(outside);

  return function App() {
    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={services.i18n}>
            <Ready>
              <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <BalancePrivacy>
                    <Gate />
                  </BalancePrivacy>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </Ready>
          </I18nextProvider>
        </ServicesContext>
      </Provider>
    );
  };
}
