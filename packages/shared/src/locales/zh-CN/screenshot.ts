import type { screenshot as english } from "../en/screenshot";

export const screenshot: typeof english = {
  text: {
    title: "截屏",
    hint: "在图片上拖动以裁剪",
    picture: "截取的屏幕",
    reset: "还原",
    sendToChat: "发送到聊天"
  }
};
