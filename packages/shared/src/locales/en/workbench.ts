export const workbench = {
  text: {
    tapToCheck: "Tap to check",
    sections: {
      workday: "Working day",
      office: "Office",
      requests: "My requests"
    }
  }
};
