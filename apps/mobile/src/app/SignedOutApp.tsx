import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { OverlayProvider } from "../components/ui";
import { renderRouteFrame } from "../navigation/route-frame";
import { ThemedNavigationContainer } from "../navigation/ThemedNavigationContainer";
import type { SignedOutParamList } from "../features/accounts/navigation";
import { ConfirmEmailScreen } from "../features/accounts/screens/ConfirmEmailScreen";
import { ForgotPasswordScreen } from "../features/accounts/screens/ForgotPasswordScreen";
import { SetPasswordScreen } from "../features/accounts/screens/SetPasswordScreen";
import { SignInScreen } from "../features/accounts/screens/SignInScreen";

const Stack = createNativeStackNavigator<SignedOutParamList>();

export function SignedOutApp({
  hasExpired
}: SignedOutParamList["SignIn"]): ReactNode {
  return (
    <ThemedNavigationContainer>
      <OverlayProvider>
        <Stack.Navigator
          screenLayout={renderRouteFrame}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            initialParams={{ hasExpired }}
          />
          <Stack.Screen
            name="ForgotPassword"
            component={ForgotPasswordScreen}
          />
          <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
          <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
        </Stack.Navigator>
      </OverlayProvider>
    </ThemedNavigationContainer>
  );
}
