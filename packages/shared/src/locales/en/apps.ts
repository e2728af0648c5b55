export const apps = {
  text: {
    title: "Third-party apps",
    register: "Register an app",
    empty: "No apps yet – register one.",
    disabled: "Disabled",
    form: {
      editTitle: "Edit app",
      submit: "Register",
      saved: "App saved",
      name: "Name",
      entryUrl: "Web address",
      entryUrlHint: "The app's first page. It must start with https://.",
      icon: "Icon",
      chooseIcon: "Choose a picture",
      removeIcon: "Remove the icon",
      allowedUnits: "Allowed units",
      allowedUnitsHint: "Units below these are included.",
      enabled: "Enabled",
      enabledHint: "Appears on the Workbench",
      privacyNote:
        "When someone opens the app, it learns their name and work ID. It cannot read anything in Chancery."
    },
    credentials: {
      title: "For the app's developer",
      appId: "App ID",
      secret: "Secret",
      dialogTitle: "Copy the secret now",
      dialogMessage:
        "It is shown only once. Give the ID and the secret to whoever runs {{name}}, and to nobody else.",
      rotate: "Replace the secret",
      rotateTitle: "Replace the secret?",
      rotateMessage:
        "Nobody can sign in to {{name}} until its server has the new secret.",
      rotateConfirm: "Replace"
    },
    remove: "Remove app",
    removeTitle: "Remove {{name}}?",
    removeMessage:
      "It leaves every Workbench, and its ID and secret stop working. This cannot be undone.",
    viewer: {
      reload: "Reload",
      loadFailed:
        "{{name}} could not be loaded. Try again, or tell your admin.",
      unavailable: "This app is no longer available to you.",
      linkBlocked: "This link leaves the app for {{origin}}.",
      linkUnsupported: "This link cannot be opened here.",
      openInBrowser: "Open in browser"
    }
  },
  errors: {
    app_entry_url_invalid:
      "Enter a web address that starts with https:// and has no user name or password.",
    app_units_required: "Choose at least one unit.",
    app_credentials_invalid: "The app ID or secret is wrong.",
    handoff_token_invalid: "The sign-in has expired. Open the app again."
  }
};
