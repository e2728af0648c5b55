export const approvals = {
  text: {
    types: {
      leave: "Leave request",
      expense: "Expense claim",
      trip: "Business trip",
      document: "Official document",
      correction: "Punch correction"
    },
    title: "Approvals",
    typeGroups: {
      all: "All",
      leave: "Leave",
      expense: "Expenses",
      trip: "Trips",
      document: "Documents",
      correction: "Corrections"
    },
    statuses: {
      draft: "Draft",
      pending: "Pending",
      approved: "Approved",
      rejected: "Rejected",
      withdrawn: "Withdrawn"
    },
    newRequest: "New request",
    attachments: "Attachments",
    reason: "Reason",
    date: "Date",
    firstDay: "First day",
    lastDay: "Last day",
    days_one: "1 day",
    days_other: "{{count}} days",
    stepNumber: "Step {{number}}",
    inbox: {
      tabs: {
        pending: "Pending",
        processed: "Processed",
        submitted: "Submitted by me"
      },
      empty: {
        pending: "Nothing is waiting for your decision.",
        processed: "Requests that you decide appear here.",
        submitted: "No requests yet – start one.",
        ofType: "No requests of this type here."
      },
      emptyAction: { pending: "See processed", processed: "See pending" }
    },
    list: { incomplete: "Not finished", waitingFor: "With {{name}}" },
    form: {
      optional: "Optional",
      route: "Who will decide",
      routeUnavailable:
        "Who decides will be worked out when the request is sent.",
      saveDraft: "Save draft",
      draftSaved: "Draft saved",
      deleteDraft: "Delete draft",
      deleteDraftTitle: "Delete this draft?",
      restored: "Continuing where you left off.",
      sent: "Request submitted",
      queued: "Saved on this phone. It will be submitted once you are online.",
      refused: "Your request was not sent. {{reason}}",
      view: "View"
    },
    leave: {
      kind: "Kind of leave",
      kinds: {
        annual: "Annual leave",
        sick: "Sick leave",
        personal: "Personal leave",
        compensatory: "Time off in lieu",
        marriage: "Marriage leave",
        maternity: "Maternity leave",
        paternity: "Paternity leave",
        bereavement: "Bereavement leave",
        other: "Other leave"
      },
      from: "From",
      through: "Through",
      halves: { morning: "Morning", afternoon: "Afternoon" },
      dateWithHalf: {
        morning: "{{date}}, morning",
        afternoon: "{{date}}, afternoon"
      },
      workingDays: "Working time",
      balance: {
        current: "{{days}} left for {{year}}",
        afterRequest: "{{days}} left for {{year}} after this",
        exceeded: "{{days}} more than you have left for {{year}}"
      },
      balanceTitle: "Your balance for {{year}}",
      daysLeft_one: "1 day left",
      daysLeft_other: "{{count}} days left",
      allowed: "{{days}} allowed",
      taken: "{{days}} approved",
      pending: "{{days}} pending"
    },
    expense: {
      headline: "Claim for {{amount}}",
      itemNumber: "Item {{number}}",
      category: "Category",
      categories: {
        transport: "Transport",
        lodging: "Lodging",
        meals: "Meals",
        supplies: "Office supplies",
        training: "Training",
        other: "Other"
      },
      amount: "Amount",
      description: "Description",
      receipt: "Receipt",
      addItem: "Add an item",
      itemRemoved: "Item removed",
      total: "Total"
    },
    trip: {
      destination: "Destination",
      duration: "Duration",
      purpose: "Purpose",
      estimatedCost: "Estimated cost"
    },
    document: {
      title: "Title",
      file: "Document",
      chooseFile: "Choose from the drive",
      chosenFile: "A file in the drive",
      fileHint: "Approvers see the file as it is when you submit.",
      version: "Version {{number}}, as submitted",
      note: "Note to approvers",
      approvers: "Your own approvers",
      approversHint:
        "Optional. They decide in the order in which you pick them."
    },
    correction: {
      punch: "Punch to correct",
      punches: { in: "Clock-in", out: "Clock-out" },
      headline: { in: "Clock-in at {{time}}", out: "Clock-out at {{time}}" },
      time: "Actual time",
      footnote:
        "Once approved, this punch is added to the day. The original records stay."
    },
    detail: {
      readAloud: "Read aloud",
      stopReading: "Stop reading",
      withdraw: "Withdraw",
      withdrawQuestion: "Withdraw this request?",
      withdrawMessage: "You can copy it to a new draft afterwards.",
      cancel: "Cancel request",
      cancelQuestion: "Cancel this approved request?",
      cancelMessage:
        "You are expected at work on these days again, and any leave returns to your balance. Its approvers are told.",
      keep: "Keep it",
      copyToDraft: "Copy to a new draft"
    },
    earlyReturn: {
      title: "End early",
      date: "Back at work on",
      half: "From",
      explanation:
        "You are expected at work from the time you choose, and any unused leave returns to your balance. The approvers are told. This cannot be undone.",
      confirm: "Confirm return"
    },
    speech: {
      introduction: "{{type}} from {{name}}",
      approved: "{{name}} approved",
      rejected: "{{name}} rejected",
      sentenceSeparator: ".\n"
    },
    history: {
      title: "History",
      submitted: "Submitted {{time}}",
      cancelled: "Cancelled {{time}}",
      shortened: "Ended early {{time}}",
      approvedPeriod: "Approved as: {{summary}}",
      waitingSince: "Since {{time}}",
      deputy: "Deputy: {{name}}",
      actedFor: "For {{name}}",
      upcoming: "Decides later",
      notReached: "Not reached"
    },
    decision: {
      comment: "Comment",
      commentPlaceholder: "Comment, or hold to talk",
      needsConnection: "Decisions need a connection.",
      actingFor: "You are acting for {{name}}.",
      withVoice: "With your voice opinion ({{duration}}).",
      approved: {
        action: "Approve",
        question: "Approve this request?",
        done: "You approved this request",
        doneWithNext: "Approved. Here is the next request."
      },
      rejected: {
        action: "Reject",
        question: "Reject this request?",
        done: "You rejected this request",
        doneWithNext: "Rejected. Here is the next request."
      }
    },
    deputy: {
      title: "Deputy",
      person: "Who decides for you",
      explanation:
        "On these days your deputy can decide your waiting and new requests, and so can you. The history shows that they acted for you.",
      received: "You are deputy for",
      saved: "Deputy saved",
      removed: "Deputy removed",
      actingBanner: "You act for {{name}} until {{date}}.",
      grantedBanner: "{{name}} acts for you until {{date}}."
    },
    chains: {
      title: "Approval chains",
      footnote:
        "A chain also applies to the units below that have none of their own. Requests already submitted keep their steps.",
      none: "No chain: the nearest unit head decides",
      inherited: "Inherited",
      inheritedFrom:
        "This chain comes from {{unit}}. Saving gives this unit its own.",
      noSteps:
        "Without steps, this unit follows the chain above it. If there is none, the nearest unit head decides.",
      decidedBy: "Decided by",
      sources: {
        firstHead: "Applicant's head",
        secondHead: "Second head up",
        thirdHead: "Third head up",
        unit: "Head of a chosen unit",
        person: "A named person"
      },
      person: "Approver",
      unit: "Unit",
      headOf: "Head of {{unit}}",
      conditionalStep: "{{approver}} (above {{threshold}})",
      aboveAmount: "Only above amount",
      aboveDays: "Only above days",
      eitherThreshold: "A step with both limits applies above either one.",
      addStep: "Add a step",
      moveUp: "Move {{name}} up",
      saved: "Chain saved"
    },
    allowances: {
      title: "Leave allowances",
      previousYear: "Previous year",
      nextYear: "Next year",
      noLimit: "No limit",
      tally_one: "{{allowance}} for 1 person",
      tally_other: "{{allowance}} for {{count}} people",
      daysFrom: "Days a year, from {{year}}",
      hint: "Leave it empty for no limit.",
      memberFootnote:
        "The unit's allowance applies unless you set one here. It repeats each year until another is set. Unused days are not carried over.",
      unitFootnote:
        "Covers this unit and the units below it, including people who join later. Those with a different allowance are counted under each kind.",
      unitWarning:
        "This replaces the allowance of everyone in this unit and below it, including individual ones."
    },
    memberRequests: {
      title: "Requests",
      empty: "This person has no requests that you can see."
    }
  },
  errors: {
    amount_not_positive: "Enter an amount above 0.",
    amount_too_large: "An amount can be at most 1,000,000.",
    amount_too_precise: "Use at most two decimal places.",
    half_day_steps: "Use whole or half days.",
    end_date_before_start: "The last day cannot be before the first.",
    request_span_too_long: "One request can cover at most 366 days.",
    leave_without_working_day: "These dates include no working time.",
    leave_overlap: "You already have leave in this period.",
    leave_balance_exceeded:
      "This is more than you have left for {{year}} (days left: {{remainingDays}}).",
    no_approver:
      "There is nobody to approve this. Ask your admin to set an approval chain or a unit head.",
    chain_head_missing:
      "This needs a unit head's approval, but no head is set. Ask your admin to name one.",
    approver_role_required: "Choose someone who is an approver or an admin.",
    chain_step_source: "Choose who approves this step.",
    threshold_not_applicable: "This type of request has no such figure.",
    step_not_waiting: "This step has already been decided.",
    request_withdrawn: "The applicant has withdrawn this request.",
    request_not_withdrawable:
      "This request can no longer be withdrawn, because its first step has been decided.",
    request_not_cancellable:
      "Only an approved leave or trip that has not started can be cancelled.",
    request_not_shortenable:
      "Only an approved leave or trip can be ended early.",
    return_outside_absence: "Choose a time after it starts and before it ends.",
    return_in_past: "That time has already begun. Choose a later one.",
    trip_whole_days: "A trip covers whole days, so you return in the morning.",
    request_already_submitted: "This request has already been submitted.",
    deputy_is_self: "Choose someone other than yourself.",
    delegation_in_past: "Choose today or a later day.",
    approval_successor_required:
      "Name another approver to take over. Nobody can decide their own request."
  },
  notifications: {
    request_waiting: {
      title: "$t(approvals.types.{{type}})",
      body: "{{name}} is waiting for your decision."
    },
    request_approved: {
      title: "$t(approvals.types.{{type}})",
      body: "Your request was approved."
    },
    request_cancelled: {
      title: "$t(approvals.types.{{type}})",
      body: "{{name}} cancelled this after it was approved."
    },
    request_shortened: {
      title: "$t(approvals.types.{{type}})",
      body: "{{name}} is returning to work early."
    },
    request_rejected: {
      title: "$t(approvals.types.{{type}})",
      body: "Your request was rejected."
    }
  }
};
