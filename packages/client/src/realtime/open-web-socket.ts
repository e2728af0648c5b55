import type { SocketFactory } from "../adapters";

const ABNORMAL_CLOSURE = 1006;

export const openWebSocket: SocketFactory = (
  url,
  { onOpen, onMessage, onClose }
) => {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = event => onMessage(String(event.data));
  // A close event follows every error event, so errors need no handler of their own.
  socket.onclose = event => onClose(event.code ?? ABNORMAL_CLOSURE);
  return socket;
};
