import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** `login` is what the user had typed on the previous screen. */
export type SignedOutParamList = {
  SignIn: { hasExpired: boolean };
  ForgotPassword: { login: string };
  SetPassword: { login: string; purpose: "activation" | "reset" };
  ConfirmEmail: { login: string };
};

export type SignedOutScreenProps<Name extends keyof SignedOutParamList> =
  NativeStackScreenProps<SignedOutParamList, Name>;
