export const accounts = {
  text: {
    signIn: "Sign in",
    login: "Work ID or e-mail",
    password: "Password",
    newPassword: "New password",
    newPasswordHint:
      "At least {{limit}} characters. A short sentence works well.",
    code: "Code",
    requestNewCode: "Send me a new code",
    codeRequested: "If this account exists, a new code is on its way.",
    passwordSaved: "Your password is saved.",
    sessionExpired:
      "Your session has ended. Sign in again; anything unsent is kept.",
    lockedUntil:
      "Too many failed attempts. This account is locked until {{time}}.",
    server: {
      title: "Welcome",
      description: "Enter the server address that your department gave you.",
      address: "Server address",
      connect: "Connect",
      change: "Change server",
      changeTitle: "Use another server?",
      changeMessage:
        "Everything that this phone holds from the current server is erased, including anything unsent.",
      changeConfirm: "Erase and change"
    },
    activation: {
      title: "Activate account",
      description:
        "Enter the code from your invitation e-mail and choose a password.",
      submit: "Activate and sign in"
    },
    forgotPassword: {
      link: "Forgot password?",
      title: "Forgot password",
      description: "We will send a code to the e-mail address of your account.",
      submit: "Send code",
      enterCode: "I already have a code"
    },
    reset: {
      title: "Reset password",
      description:
        "If this account exists, we have e-mailed it a code, valid for 15 minutes. A new password signs you out on every other device.",
      submit: "Save and sign in"
    },
    confirmEmail: {
      title: "Confirm new e-mail",
      description:
        "If an admin changed your e-mail address, a code went to your old one. Enter it only if the new address named there is yours.",
      confirmed: "Your new e-mail address is confirmed."
    }
  },
  errors: {
    server_address_not_https: "The address must use https.",
    server_address_invalid: "Enter an address such as chancery.example.gov.",
    server_not_found:
      "No Chancery server answers here. Check the address and your connection."
  }
};
