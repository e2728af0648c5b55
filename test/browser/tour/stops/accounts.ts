import { tapButton, tapTab, type StopListFactory } from "../actions";

export const listSignedOutStops: StopListFactory = text => [
  { name: "sign-in", route: "SignIn", actions: [] },
  {
    name: "activate-account",
    route: "SetPassword",
    actions: [tapButton(text.accounts.activation.title)]
  },
  {
    name: "forgot-password",
    route: "ForgotPassword",
    actions: [tapButton(text.accounts.forgotPassword.link)]
  },
  {
    name: "confirm-email",
    route: "ConfirmEmail",
    actions: [tapButton(text.accounts.confirmEmail.title)]
  }
];

export const listMeStops: StopListFactory = text => [
  { name: "me", route: "Me", actions: [tapTab(text.common.tabs.Me)] },
  { name: "language-sheet", actions: [tapButton(text.profile.language.title)] },
  {
    name: "notification-settings",
    route: "NotificationSettings",
    actions: [tapButton(text.profile.notifications.title)]
  },
  {
    name: "change-password",
    route: "ChangePassword",
    actions: [tapButton(text.profile.password.title)]
  },
  {
    name: "devices",
    route: "Devices",
    actions: [tapButton(text.profile.devices.title)]
  },
  {
    name: "record-views",
    route: "RecordViews",
    actions: [tapButton(text.audit.recordViews.title)]
  },
  { name: "sign-out-dialog", actions: [tapButton(text.profile.signOut.action)] }
];
