export const admin = {
  text: {
    title: "Admin Console",
    adminsOnly: "Only admins can use the Admin Console.",
    leaveConsole: "Leave the console",
    unitPages: "Rules and reports",
    chooseUnit: "Choose a unit",
    change: "Change",
    optional: "Optional",
    organization: "Organization",
    unitsAndMembers: "Units and members",
    addMember: "Add a member",
    addUnit: "Add a unit",
    emptyUnit: "This unit has no members yet.",
    noMatchingMembers: "No member matches.",
    clearFilters: "Clear filters",
    setup: {
      onlyMember: "You are the only member of this organization so far.",
      start: "Set it up",
      title: "Finish setting up",
      calendar: "Set the working week",
      calendarHint: "Until then, leave is counted in UTC",
      staff: "Import your staff",
      staffHint: "Creates their units and invites them",
      head: "Name the top unit's head",
      headHint: "Decides when no other head can"
    },
    fields: {
      workId: "Work ID",
      name: "Name",
      email: "E-mail",
      unit: "Unit",
      title: "Title",
      phone: "Work phone",
      role: "Role",
      status: "Account status"
    },
    states: {
      active: "Active",
      invited: "Invited",
      locked: "Locked",
      disabled: "Disabled"
    },
    roles: { staff: "Staff", approver: "Approver", admin: "Admin" },
    roleHints: {
      staff: "Uses chat, mail, the drive and the office apps",
      approver: "Also decides requests, and can head a unit",
      admin: "Also manages their own unit and all below it"
    },
    unit: {
      settings: "Unit settings",
      name: "Unit name",
      parent: "Parent unit",
      head: "Head",
      headedBy: "Headed by {{name}}",
      noHead: "No head",
      headHint:
        "The head decides requests that have no approval chain, and sees the members' attendance. Without one, the next head up does.",
      chooseHead: "Choose a head",
      promoteTitle: "Make {{name}} an approver and head?",
      promoteMessage:
        "A head decides requests, so their role changes from Staff to Approver.",
      removeHead: "Remove the head",
      rename: "Rename unit",
      moveTo: "Move into",
      move: "Move",
      moveTitle: "Move {{name}} into {{parent}}?",
      moveMessage:
        "Its members and the units below it move too. From now on they inherit the rules, admins and drive access of the new parent.",
      reorder: "Order of units",
      reorderHint: "The directory lists the units in this order.",
      moveUp: "Move {{name}} up",
      moveDown: "Move {{name}} down",
      delete: "Delete unit",
      deleteHint:
        "To delete this unit, first move its members and the units below it.",
      deleteTitle: "Delete {{name}}?",
      deleteMessage:
        "Its rules and approval chains are deleted too. This cannot be undone."
    },
    member: {
      title: "Member",
      edit: "Edit member",
      headOf: "Head of",
      addAndInvite: "Add and invite",
      invitationHint: "The activation code goes to this address.",
      emailChangeHint:
        "A new address applies only after its owner confirms it.",
      invitationSent: "An invitation is on its way to {{email}}.",
      notActivated: "This account is not activated yet.",
      reinvite: "Invite again",
      lockedUntil: "Locked until {{time}} after five wrong passwords.",
      unlock: "Unlock",
      pendingEmail: "The change to {{email}} awaits the owner's confirmation.",
      enable: "Enable account",
      disable: "Disable account",
      disableNamed: "Disable {{name}}",
      disableMessage:
        "{{name}} will be signed out everywhere and cannot sign in. Their chats and records stay readable."
    },
    transfer: {
      action: "Transfer to another unit",
      title: "Transfer {{name}} to {{unit}}?",
      message: "The rules and drive access of the new unit apply at once.",
      adminMessage:
        "This member is an admin. They will manage the new unit and all below it, instead of the old one.",
      stopsBeingHead: "They will no longer be head of {{name}}.",
      confirm: "Transfer"
    },
    handover: {
      successor: "Who takes over",
      chooseSuccessor: "Choose who takes over",
      nextInLine: "Next in line",
      namedByYou: "Named by you",
      duties: "What passes on",
      pendingStepCount_one: "1 open approval step",
      pendingStepCount_other: "{{count, number}} open approval steps",
      chainStepCount_one: "1 step in an approval chain",
      chainStepCount_other: "{{count, number}} steps in approval chains",
      deputyRoleCount_one: "Deputy for 1 approver",
      deputyRoleCount_other: "Deputy for {{count, number}} approvers",
      headOf: "Head of {{name}}",
      passesTo: "Passes to {{name}}",
      leftWithoutHead: "Left vacant; the next head up decides",
      exceptions:
        "The successor's own requests, and those from units that you do not manage, go to the next head up.",
      ownedGroupCount_one: "Owner of 1 group chat",
      ownedGroupCount_other: "Owner of {{count, number}} group chats",
      groupSuccessor: "Passes to the longest-standing active member"
    }
  },
  errors: {
    unit_name_has_separator: "A unit's name cannot contain a slash.",
    unit_name_taken: "A unit with this name already exists here.",
    unit_too_deep: "Units can be nested at most 20 levels deep.",
    too_many_units: "An organization can have at most 10,000 units.",
    unit_cycle: "A unit cannot be moved into itself or a unit below it.",
    unit_has_members:
      "This unit still has members. Move them first, also those who are disabled.",
    unit_has_children:
      "This unit still has units below it. Move or delete them first.",
    unit_named_in_chain:
      "An approval chain names this unit's head. Change that chain first.",
    unit_in_use: "Other records still refer to this unit.",
    approver_role_required: "Choose an approver or an admin.",
    successor_is_same_member: "Choose someone else to take over.",
    member_not_invitable: "This account is already activated, or is disabled.",
    email_change_needs_operator:
      "This account already has access to private items, so admins cannot change its address. Ask the person who runs your server.",
    work_id_has_at_sign: "A work ID cannot contain @.",
    last_root_admin:
      "The organization needs at least one admin. Appoint another first."
  }
};
