export * from "./PasswordErrorBanner";
export * from "./WelcomeLayout";
