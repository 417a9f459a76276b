import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { FaceConsentScreen } from '@/features/auth/FaceConsentScreen';
import {
  FaceEnrolmentScreen,
  FaceVerificationScreen,
} from '@/features/auth/FaceStepScreens';
import { ForgotPasswordScreen } from '@/features/auth/ForgotPasswordScreen';
import { LoginCodeScreen } from '@/features/auth/LoginCodeScreen';
import { LoginScreen } from '@/features/auth/LoginScreen';
import { useAppSelector } from '@/store/hooks';

import { NavigationRoot, renderScreenLayout } from './NavigationRoot';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function SignInNavigator() {
  const status = useAppSelector((state) => state.session.status);
  return (
    <NavigationRoot>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        {status === 'signedOut' && (
          <>
            <Stack.Screen name="Login" component={LoginScreen} />
            <Stack.Screen name="LoginCode" component={LoginCodeScreen} />
            <Stack.Screen
              name="ForgotPassword"
              component={ForgotPasswordScreen}
            />
          </>
        )}
        {status === 'enrol' && (
          <>
            <Stack.Screen name="FaceConsent" component={FaceConsentScreen} />
            <Stack.Screen
              name="FaceEnrolment"
              component={FaceEnrolmentScreen}
            />
          </>
        )}
        {status === 'verify' && (
          <Stack.Screen
            name="FaceVerification"
            component={FaceVerificationScreen}
          />
        )}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
