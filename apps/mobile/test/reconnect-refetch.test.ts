import { QueryObserver } from "@tanstack/react-query";
import {
  createQueryClient,
  getApiQueryKey,
  subscribeToInvalidations
} from "../src/session/query-client";

const subscribeToNothing = () => () => undefined;

/** Mounts one query for each of `metas` under the same key, on a connection that is ready. */
async function mountQuery(queryFn, metas) {
  const listenersByEvent = {};
  const subscribe = (event, listener) => {
    listenersByEvent[event] = listener;
    return () => undefined;
  };
  const queryClient = createQueryClient({});
  subscribeToInvalidations(
    queryClient,
    {
      realtime: { isReady: true, events: { subscribe } },
      sendQueue: { events: { subscribe } }
    },
    { subscribe: subscribeToNothing }
  );
  const queryKey = getApiQueryKey("listEventReminders");
  for (const meta of metas) {
    new QueryObserver(queryClient, { queryKey, queryFn, meta }).subscribe(
      () => undefined
    );
  }
  await jest.advanceTimersByTimeAsync(0);
  queryFn.mockClear();

  return async function reconnect() {
    listenersByEvent["session.ready"]();
    await jest.advanceTimersByTimeAsync(0);
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a background query is refetched 30 to 90 seconds after a reconnect", async () => {
  const queryFn = jest.fn().mockResolvedValue({});
  const reconnect = await mountQuery(queryFn, [{ isBackground: true }]);
  await reconnect();
  await jest.advanceTimersByTimeAsync(29_000);
  expect(queryFn).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(61_000);
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test("frequent reconnects do not postpone a background refetch", async () => {
  const queryFn = jest.fn().mockResolvedValue({});
  const reconnect = await mountQuery(queryFn, [{ isBackground: true }]);
  for (let count = 0; count < 9; count++) {
    await reconnect();
    await jest.advanceTimersByTimeAsync(10_000);
  }
  expect(queryFn).toHaveBeenCalled();
});

test("a background query that a screen also shows is refetched at once", async () => {
  const queryFn = jest.fn().mockResolvedValue({});
  const reconnect = await mountQuery(queryFn, [{}, { isBackground: true }]);
  await reconnect();
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test("a failed background query is refetched at once", async () => {
  const queryFn = jest.fn().mockRejectedValue(new Error("offline"));
  const reconnect = await mountQuery(queryFn, [{ isBackground: true }]);
  await reconnect();
  expect(queryFn).toHaveBeenCalledTimes(1);
});
