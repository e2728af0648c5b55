export const screenshot = {
  text: {
    title: "Screenshot",
    hint: "Drag on the picture to crop it",
    picture: "Captured screen",
    reset: "Reset",
    sendToChat: "Send to chat"
  }
};
