import type { approvals as english } from "../en/approvals";

export const approvals: typeof english = {
  text: {
    types: {
      leave: "请假申请",
      expense: "报销申请",
      trip: "出差申请",
      document: "公文审批",
      correction: "补卡申请"
    }
  },
  errors: {
    amount_not_positive: "金额须大于 0。",
    amount_too_large: "金额不能超过 1,000,000。",
    amount_too_precise: "最多保留两位小数。",
    half_day_steps: "请以整天或半天为单位。",
    end_date_before_start: "结束日期不能早于开始日期。",
    request_span_too_long: "一次申请最长 366 天。",
    leave_without_working_day: "所选日期不含工作时间。",
    leave_overlap: "该时段内你已有请假。",
    leave_balance_exceeded:
      "超出 {{year}} 年的假期余额（剩余 {{remainingDays}} 天）。",
    no_approver: "暂无审批人，请联系管理员设置审批流程或部门负责人。",
    chain_head_missing:
      "此申请需部门负责人审批，但尚未设置负责人，请联系管理员。",
    approver_role_required: "请选择审批人或管理员。",
    chain_step_source: "请选择此环节的审批人。",
    threshold_not_applicable: "此类申请没有该项数值。",
    step_not_waiting: "此环节已处理。",
    request_withdrawn: "申请人已撤回此申请。",
    request_not_withdrawable: "第一个环节已处理，无法撤回。",
    request_already_submitted: "此申请已提交。",
    deputy_is_self: "不能选择自己。",
    delegation_in_past: "请选择今天或之后的日期。",
    approval_successor_required:
      "请另选一位审批人接手，任何人都不能审批自己的申请。"
  },
  notifications: {
    request_waiting: {
      title: "$t(approvals.types.{{type}})",
      body: "{{name}}的申请待你审批。"
    },
    request_approved: {
      title: "$t(approvals.types.{{type}})",
      body: "你的申请已通过。"
    },
    request_rejected: {
      title: "$t(approvals.types.{{type}})",
      body: "你的申请被驳回。"
    }
  }
};
