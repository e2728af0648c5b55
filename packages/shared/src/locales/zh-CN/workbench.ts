import type { workbench as english } from "../en/workbench";

export const workbench: typeof english = {
  text: {
    sections: {
      workday: "日常办公",
      requests: "申请与审批",
      office: "邮件、日程与文件",
      management: "管理"
    }
  }
};
