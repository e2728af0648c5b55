import { act, screen, waitFor } from "@testing-library/react-native";
import { highlightWords } from "../src/features/search/highlight-words";
import { fillField, pressButton, restartApp } from "./support/render-app";
import { findHistoryText, renderChatApp } from "./support/render-chat";

const SEARCH_LABEL = "Search people, chats, mail, files";
const NO_MATCHES = { people: [], messages: [], mail: [], files: [] };

async function openSearch() {
  const fixture = await renderChatApp("group");
  const setResults = results =>
    fixture.server.setRouteHandlers({
      searchWorkspace: () => ({ ...NO_MATCHES, ...results })
    });
  setResults({});
  await screen.findByRole("button", { name: /^Budget/ });
  await pressButton(SEARCH_LABEL);
  return { ...fixture, setResults };
}

test("a chat is found by name while offline", async () => {
  const { platform } = await openSearch();
  act(() => platform.network.setOnline(false));
  await fillField(SEARCH_LABEL, "budg");
  expect(await screen.findByText("3 members")).toBeOnTheScreen();
});

test("a search whose result was opened is offered after a restart", async () => {
  const { platform } = await openSearch();
  await fillField(SEARCH_LABEL, "budg");
  await pressButton(/3 members/);
  await findHistoryText("Good morning");

  restartApp(platform);
  await pressButton(SEARCH_LABEL);
  expect(await screen.findByRole("button", { name: "budg" })).toBeOnTheScreen();
});

test("See all lists the matches that the group left out", async () => {
  const { server, setResults } = await openSearch();
  const people = ["A", "B", "C", "D"].map(initial =>
    server.createUser({ name: `Weir ${initial}` })
  );
  setResults({ people });
  await fillField(SEARCH_LABEL, "weir");
  await screen.findByText("Weir C");
  expect(screen.queryByText("Weir D")).toBeNull();

  await pressButton("See all people");
  expect(await screen.findByText("Weir D")).toBeOnTheScreen();
});

test("a recalled message leaves the results on screen", async () => {
  const { bo, setResults } = await openSearch();
  const message = await bo.waitForMessage(bo.sendText("Wrong figure"));
  setResults({
    messages: [
      {
        ...message,
        sender: { name: "Bo Chen" },
        snippet: { text: message.body, ranges: [] }
      }
    ]
  });
  await fillField(SEARCH_LABEL, "figure");
  await screen.findByText("Wrong figure");

  setResults({});
  await act(() => bo.chat.recallMessage(message.id));
  await waitFor(() => expect(screen.queryByText("Wrong figure")).toBeNull());
});

test("highlightWords treats punctuation as text and ignores case", () => {
  expect(highlightWords("Budget (2027)", "(2027 BUD").ranges).toEqual([
    [0, 3],
    [7, 12]
  ]);
});
