import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useState} from 'react';
import {I18nManager, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useServices} from '../hooks/useServices';
import {useTheme} from '../hooks/useTheme';
import AnalyzingScreen from '../screens/analyzing/AnalyzingScreen';
import GlossaryScreen from '../screens/glossary/GlossaryScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import HomeScreen from '../screens/home/HomeScreen';
import PdfViewerScreen from '../screens/pdfViewer/PdfViewerScreen';
import ResultScreen from '../screens/result/ResultScreen';
import ScannerScreen from '../screens/scanner/ScannerScreen';
import DisclaimerScreen from '../screens/settings/DisclaimerScreen';
import LanguageScreen from '../screens/settings/LanguageScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import VoiceScreen from '../screens/settings/VoiceScreen';
import AppLifecycle from './AppLifecycle';

const Stack = createStackNavigator();

export default function AppNavigator() {
  const {splashScreen} = useServices();
  const {isDark, colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  function handleReady() {
    setIsReady(true);
    splashScreen.hideSplashScreen();
  }

  return (
    <NavigationContainer
      direction={I18nManager.isRTL ? 'rtl' : 'ltr'}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: {...DefaultTheme.colors, background: colors.background},
      }}
      onReady={handleReady}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'fade',
          cardStyle: styles.card,
        }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen
          name="Scanner"
          component={ScannerScreen}
          options={{gestureEnabled: false}}
        />
        <Stack.Screen name="Analyzing" component={AnalyzingScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Voice" component={VoiceScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      </Stack.Navigator>
      {isReady && <AppLifecycle />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
