import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { TouchBlockerProvider } from '@/components/TouchBlocker';
import { UiContext, type Ui } from '@/components/UiContext';
import { colors } from '@/constants/theme';
import { StoresContext } from '@/hooks/useStores';
import { getLocalization } from '@/store/environment';
import type { Stores } from '@/store/stores';

export function AppProviders({ stores, children }: { stores: Stores; children: ReactNode }): ReactElement {
  const environment = useStore(stores.environment);
  const ui = useMemo<Ui>(
    () => ({
      haptics: stores.services.haptics,
      dateTimePicker: stores.services.dateTimePicker,
      deviceLocale: environment.deviceLocale,
      fontScale: environment.fontScale,
      today: environment.today,
      dates: getLocalization(stores, environment).dates,
    }),
    [stores, environment],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoresContext value={stores}>
            <I18nextProvider i18n={stores.i18n}>
              <UiContext value={ui}>
                <TouchBlockerProvider>{children}</TouchBlockerProvider>
              </UiContext>
            </I18nextProvider>
          </StoresContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
