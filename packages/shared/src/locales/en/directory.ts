export const directory = {
  text: {
    searchPeople: "Search name, work ID or title",
    searchUnits: "Search units",
    myUnit: "My unit",
    myContacts: "My contacts",
    myContactsHint: "Visible only to you",
    peopleCount_one: "1 person",
    peopleCount_other: "{{count, number}} people",
    head: "Head",
    emptyUnit: "There is nobody to show in this unit.",
    openParentUnit: "Go up one level",
    noContacts: "No contacts yet – add one from a colleague's page.",
    findColleague: "Find a colleague",
    personTitle: "Contact card",
    addContact: "Add to contacts",
    removeContact: "Remove from contacts",
    fields: {
      unit: "Unit",
      phone: "Work phone",
      email: "E-mail",
      workId: "Work ID"
    },
    statuses: {
      active: "Active",
      disabled: "Disabled"
    },
    picker: {
      selectAll: "Select everyone in this unit",
      deselectAll: "Deselect all",
      openUnit: "Open {{name}}",
      approversOnly: "Only approvers and admins are listed",
      insideUnit: "Inside this unit"
    }
  },
  errors: {}
};
