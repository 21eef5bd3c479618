import {useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import FlashMessageHost from './includes/components/FlashMessageHost';
import LanguageProvider from './includes/components/LanguageProvider';
import ThemeProvider from './includes/components/ThemeProvider';
import {ServicesContext} from './includes/hooks/useServices';
import {StoresContext} from './includes/hooks/useStores';
import AppNavigator from './includes/navigation/AppNavigator';
import {createStores} from './includes/stores';

export default function App({services}) {
  const [stores] = useState(() => createStores(services));

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <LanguageProvider>
              <ThemeProvider>
                <StatusBar barStyle="light-content" />
                <AppNavigator />
                <FlashMessageHost />
              </ThemeProvider>
            </LanguageProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
