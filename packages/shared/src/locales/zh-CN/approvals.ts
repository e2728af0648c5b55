import type { approvals as english } from "../en/approvals";

export const approvals: typeof english = {
  text: {
    types: {
      leave: "请假申请",
      expense: "报销申请",
      trip: "出差申请",
      document: "公文审批",
      correction: "补卡申请"
    },
    title: "审批",
    typeGroups: {
      all: "全部",
      leave: "请假",
      expense: "报销",
      trip: "出差",
      document: "公文",
      correction: "补卡"
    },
    statuses: {
      draft: "草稿",
      pending: "审批中",
      approved: "已通过",
      rejected: "已驳回",
      withdrawn: "已撤回"
    },
    newRequest: "发起申请",
    attachments: "附件",
    reason: "事由",
    date: "日期",
    firstDay: "开始日期",
    lastDay: "结束日期",
    days_one: "1 天",
    days_other: "{{count}} 天",
    stepNumber: "第 {{number}} 环节",
    inbox: {
      tabs: { pending: "待处理", processed: "已处理", submitted: "我发起的" },
      empty: {
        pending: "没有待你审批的申请。",
        processed: "你处理过的申请会显示在这里。",
        submitted: "还没有申请，发起一个吧。",
        ofType: "这里没有此类申请。"
      },
      emptyAction: { pending: "查看已处理", processed: "查看待处理" }
    },
    list: { incomplete: "尚未填完", waitingFor: "待 {{name}} 审批" },
    form: {
      optional: "选填",
      route: "审批流程",
      routeUnavailable: "审批人将在申请发出时确定。",
      saveDraft: "存草稿",
      draftSaved: "草稿已保存",
      deleteDraft: "删除草稿",
      deleteDraftTitle: "删除这份草稿？",
      restored: "已恢复上次填写的内容。",
      sent: "申请已提交",
      queued: "已保存在本机，联网后自动提交。",
      refused: "申请未能发出。{{reason}}",
      view: "查看"
    },
    leave: {
      kind: "请假类型",
      kinds: {
        annual: "年假",
        sick: "病假",
        personal: "事假",
        compensatory: "调休",
        marriage: "婚假",
        maternity: "产假",
        paternity: "陪产假",
        bereavement: "丧假",
        other: "其他假"
      },
      from: "开始时段",
      through: "结束时段",
      halves: { morning: "上午", afternoon: "下午" },
      dateWithHalf: { morning: "{{date}} 上午", afternoon: "{{date}} 下午" },
      workingDays: "请假时长",
      balance: {
        current: "{{year}} 年剩余 {{days}}",
        afterRequest: "本次请假后，{{year}} 年剩余 {{days}}",
        exceeded: "超出 {{year}} 年余额 {{days}}"
      },
      balanceTitle: "{{year}} 年假期余额",
      daysLeft_one: "剩余 1 天",
      daysLeft_other: "剩余 {{count}} 天",
      allowed: "额度 {{days}} 天",
      taken: "已批 {{days}} 天",
      pending: "审批中 {{days}} 天"
    },
    expense: {
      headline: "报销 {{amount}}",
      itemNumber: "明细 {{number}}",
      category: "费用类别",
      categories: {
        transport: "交通费",
        lodging: "住宿费",
        meals: "伙食费",
        supplies: "办公用品",
        training: "培训费",
        other: "其他"
      },
      amount: "金额",
      description: "说明",
      receipt: "票据",
      addItem: "添加明细",
      itemRemoved: "已删除明细",
      total: "合计"
    },
    trip: {
      destination: "目的地",
      duration: "出差时长",
      purpose: "出差事由",
      estimatedCost: "预计费用"
    },
    document: {
      title: "标题",
      file: "公文",
      chooseFile: "从云盘选择",
      chosenFile: "云盘中的文件",
      fileHint: "审批人看到的是提交时的版本。",
      version: "提交时的第 {{number}} 版",
      note: "呈批说明",
      approvers: "自选审批人",
      approversHint: "选填，按选择的先后顺序审批。"
    },
    correction: {
      punch: "补卡类型",
      punches: { in: "上班卡", out: "下班卡" },
      headline: { in: "补上班卡 {{time}}", out: "补下班卡 {{time}}" },
      time: "实际时间",
      footnote: "通过后计入当天考勤，原打卡记录保留。"
    },
    detail: {
      readAloud: "朗读",
      stopReading: "停止朗读",
      withdraw: "撤回",
      withdrawQuestion: "撤回此申请？",
      withdrawMessage: "撤回后可复制为新草稿。",
      cancel: "撤销申请",
      cancelQuestion: "撤销这项已通过的申请？",
      cancelMessage:
        "撤销后，相应日期需正常出勤，已占用的假期将退回余额，审批人会收到通知。",
      keep: "保留",
      copyToDraft: "复制为新草稿"
    },
    earlyReturn: {
      title: "提前结束",
      date: "返岗日期",
      half: "返岗时段",
      explanation:
        "自返岗起需正常出勤，未休的假期将退回余额，审批人会收到通知。此操作不可撤销。",
      confirm: "确认返岗"
    },
    speech: {
      introduction: "{{name}}的{{type}}",
      approved: "{{name}}已同意",
      rejected: "{{name}}已驳回",
      sentenceSeparator: "。\n"
    },
    history: {
      title: "审批记录",
      submitted: "{{time}} 提交",
      cancelled: "{{time}} 撤销",
      shortened: "{{time}} 提前结束",
      approvedPeriod: "原批准：{{summary}}",
      waitingSince: "{{time}} 送达",
      deputy: "代理人：{{name}}",
      actedFor: "代 {{name}} 审批",
      upcoming: "后续审批",
      notReached: "未送达"
    },
    decision: {
      comment: "审批意见",
      commentPlaceholder: "输入意见，或按住说话",
      needsConnection: "审批需要联网。",
      actingFor: "你正在代 {{name}} 审批。",
      withVoice: "附语音意见（{{duration}}）。",
      approved: {
        action: "同意",
        question: "同意此申请？",
        done: "你已同意此申请",
        doneWithNext: "已同意，这是下一条申请。"
      },
      rejected: {
        action: "驳回",
        question: "驳回此申请？",
        done: "你已驳回此申请",
        doneWithNext: "已驳回，这是下一条申请。"
      }
    },
    deputy: {
      title: "审批代理",
      person: "代理人",
      explanation:
        "在此期间，代理人可以处理你现有的和新收到的申请，你本人也仍可处理。审批记录会注明由其代办。",
      received: "你代理的审批人",
      saved: "已设置代理人",
      removed: "已取消代理",
      actingBanner: "你代 {{name}} 审批至 {{date}}。",
      grantedBanner: "{{name}} 代你审批至 {{date}}。"
    },
    chains: {
      title: "审批流程",
      footnote: "未单独设置的下级部门沿用此流程。已提交的申请不受影响。",
      none: "未设置，由最近的部门负责人审批",
      inherited: "沿用上级",
      inheritedFrom: "此流程沿用自“{{unit}}”，保存后本部门将使用自己的流程。",
      noSteps:
        "没有环节时沿用上级部门的流程；上级也未设置时，由最近的部门负责人审批。",
      decidedBy: "由谁审批",
      sources: {
        firstHead: "直属负责人",
        secondHead: "第二级负责人",
        thirdHead: "第三级负责人",
        unit: "指定部门的负责人",
        person: "指定人员"
      },
      person: "审批人",
      unit: "部门",
      headOf: "“{{unit}}”负责人",
      conditionalStep: "{{approver}}（超过 {{threshold}}）",
      aboveAmount: "仅当金额超过",
      aboveDays: "仅当天数超过",
      eitherThreshold: "同时设置两项时，超过任一项即需审批。",
      addStep: "添加环节",
      moveUp: "上移{{name}}",
      saved: "流程已保存"
    },
    allowances: {
      title: "假期额度",
      previousYear: "上一年",
      nextYear: "下一年",
      noLimit: "不限",
      tally_one: "1 人 {{allowance}}",
      tally_other: "{{count}} 人 {{allowance}}",
      daysFrom: "{{year}} 年起每年天数",
      hint: "留空表示不限。",
      memberFootnote:
        "未单独设置时沿用部门额度。额度每年沿用，直到重新设置。未休天数不结转。",
      unitFootnote:
        "适用于本部门及下级部门，之后加入的成员同样适用。额度不同的人数列在各假别下方。",
      unitWarning:
        "这将替换本部门及下级部门所有成员的额度，包括单独设置的额度。"
    },
    memberRequests: { title: "申请记录", empty: "此成员没有你可以查看的申请。" }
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
    request_not_cancellable: "只能撤销已通过且尚未开始的请假或出差。",
    request_not_shortenable: "只能提前结束已通过的请假或出差。",
    return_outside_absence: "返岗时间须在开始之后、结束之前。",
    return_in_past: "该时段已经开始，请选择之后的时间。",
    trip_whole_days: "出差按整天计算，只能从上午返岗。",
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
    request_cancelled: {
      title: "$t(approvals.types.{{type}})",
      body: "{{name}}撤销了已通过的申请。"
    },
    request_shortened: {
      title: "$t(approvals.types.{{type}})",
      body: "{{name}}将提前返岗。"
    },
    request_rejected: {
      title: "$t(approvals.types.{{type}})",
      body: "你的申请被驳回。"
    }
  }
};
