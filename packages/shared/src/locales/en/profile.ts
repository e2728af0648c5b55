export const profile = {
  text: {
    myProfile: "My profile",
    photo: {
      title: "Profile photo",
      change: "Change photo",
      take: "Take a photo",
      choose: "Choose from photos",
      remove: "Remove photo"
    },
    emailChange: {
      title: "Is this your new e-mail address?",
      explanation:
        "An admin asked to replace {{email}}. Password reset codes would go to the new address, so accept only if it is yours.",
      accept: "Accept",
      decline: "Decline",
      declined: "Your e-mail address stays as it is."
    },
    preferences: "Preferences",
    language: {
      title: "Language",
      options: { system: "Same as phone", en: "English", "zh-CN": "简体中文" }
    },
    theme: {
      title: "Theme",
      options: { system: "Same as phone", light: "Light", dark: "Dark" }
    },
    notifications: {
      title: "Notifications",
      categoriesTitle: "Notify me about",
      categoriesHint: "A muted chat notifies you only when you are mentioned.",
      remindersOnlyHint:
        "This version notifies you only of calendar reminders. Open Chancery to see new messages, requests and mail.",
      categories: {
        chat: "Messages",
        approval: "Approvals",
        mail: "Mail",
        announcement: "Announcements",
        calendar: "Calendar",
        workLog: "Work logs"
      },
      hiddenBodies: {
        chat: "You have a new message.",
        approval: "There is news about a request.",
        mail: "You have new mail.",
        announcement: "There is an announcement to read.",
        calendar: "There is news about an event.",
        workLog: "There is news about a work log."
      },
      previews: "Show previews",
      previewsHint:
        "Previews show names and text, which others may see on your screen.",
      blocked: "Your phone is blocking notifications from Chancery.",
      allow: "Allow",
      groupMessage: "{{name}}: {{text}}",
      mention: "{{name}} mentioned you: {{text}}"
    },
    security: "Security and privacy",
    lock: {
      title: "Biometric lock",
      unlockWith: {
        faceId: "Unlock with Face ID",
        touchId: "Unlock with Touch ID",
        generic: "Unlock with biometrics"
      },
      offerTitle: "Turn on the biometric lock?",
      offerMessage:
        "Chancery will ask for your face or fingerprint each time you open it. Your password also works. You can change this on the Me tab.",
      turnOn: "Turn on",
      notNow: "Not now",
      prompt: "Confirm that it is you",
      locked: "Chancery is locked",
      unlockWithPassword: "Unlock with password"
    },
    password: {
      title: "Change password",
      description: "A new password signs you out on every other device.",
      current: "Current password"
    },
    devices: {
      title: "Signed-in devices",
      current: "This device",
      others: "Other devices",
      noOthers: "You are not signed in anywhere else.",
      hint: "If you do not recognize a device, sign it out and change your password.",
      unnamed: "Unnamed device",
      signedInAt: "Signed in {{time}}",
      activeAt: "Last active {{time}}",
      signOut: "Sign out {{name}}",
      signOutTitle: "Sign out {{name}}?",
      signOutMessage: "It loses access to your account at once."
    },
    unsent: {
      title: "Unsent items",
      empty: "Nothing is waiting to be sent.",
      labeledText: "{{label}}: {{text}}",
      messageTo: "To {{name}}",
      kinds: {
        message: "Message",
        approvals: "Request",
        checkIns: "Check-in",
        drive: "Drive upload",
        mail: "Mail",
        mailDraft: "Mail draft",
        other: "Change"
      }
    },
    about: { title: "About", version: "Version", server: "Server" },
    signOut: {
      action: "Sign out",
      title: "Sign out?",
      message:
        "Your chats, mail and files are removed from this phone. They stay on the server.",
      unsentWarning_one:
        "1 unsent item or draft exists only on this phone. Signing out erases it.",
      unsentWarning_other:
        "{{count}} unsent items and drafts exist only on this phone. Signing out erases them.",
      eraseAndSignOut: "Erase and sign out"
    },
    crash: {
      title: "Something went wrong",
      description:
        "Chancery ran into a problem. Your unsent items and drafts are still on this phone.",
      retry: "Try again",
      hint: "If this keeps happening, tell your admin.\nYou are using version {{version}}."
    }
  },
  errors: {
    avatar_unreadable: "This picture cannot be read. Choose another one."
  }
};
