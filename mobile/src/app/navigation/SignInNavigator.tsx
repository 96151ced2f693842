import { NavigationContainer } from '@react-navigation/native';
import { SupportScreen } from '../../modules/settings/screens/SupportScreen';
import { RecoveryCodeScreen, SignInCodeScreen } from '../../modules/signIn/screens/CodeScreens';
import { ForgotPinScreen } from '../../modules/signIn/screens/ForgotPinScreen';
import { IdentityScreen } from '../../modules/signIn/screens/IdentityScreen';
import { NewPinScreen, SignInPinScreen } from '../../modules/signIn/screens/PinScreens';
import { WelcomeScreen } from '../../modules/signIn/screens/WelcomeScreen';
import { NO_HEADER, Stack, useNavigationTheme } from './stack';

export function SignInNavigator({ recovering }: { recovering: boolean }) {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        {recovering ? (
          <Stack.Screen name="ForgotPin" component={ForgotPinScreen} />
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        <Stack.Screen name="SignInCode" getComponent={() => SignInCodeScreen} />
        <Stack.Screen name="SignInPin" getComponent={() => SignInPinScreen} />
        <Stack.Screen name="Identity" getComponent={() => IdentityScreen} />
        <Stack.Screen name="RecoveryCode" getComponent={() => RecoveryCodeScreen} />
        <Stack.Screen name="NewPin" getComponent={() => NewPinScreen} />
        <Stack.Screen name="Support" getComponent={() => SupportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
