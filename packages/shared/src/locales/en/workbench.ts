export const workbench = {
  text: {
    sections: {
      workday: "Working day",
      requests: "Requests and approvals",
      office: "Mail, calendar and files",
      management: "Management"
    }
  }
};
