export const approvals = {
  text: {
    types: {
      leave: "Leave request",
      expense: "Expense claim",
      trip: "Business trip",
      document: "Official document",
      correction: "Punch correction"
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
    request_rejected: {
      title: "$t(approvals.types.{{type}})",
      body: "Your request was rejected."
    }
  }
};
