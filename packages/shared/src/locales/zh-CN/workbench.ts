import type { workbench as english } from "../en/workbench";

export const workbench: typeof english = {
  text: {
    tapToCheck: "点按查看",
    sections: {
      workday: "我的一天",
      office: "协同办公",
      requests: "我的申请"
    }
  }
};
