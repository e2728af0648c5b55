import { fireEvent, screen } from "@testing-library/react-native";
import { fillField, pressButton } from "./support/render-app";
import {
  findHistoryText,
  renderChatApp,
  renderOpenChat
} from "./support/render-chat";

async function toggleCheckbox(name) {
  fireEvent.press(await screen.findByRole("checkbox", { name }));
}

async function pickGroupMembers() {
  const fixture = await renderChatApp();
  await screen.findByText("Good morning");
  await pressButton("New chat");
  await toggleCheckbox(/^Bo Chen/);
  await toggleCheckbox(/^Cy Díaz/);
  await pressButton(/^Start chat/);
  return fixture;
}

async function renderOwnGroupDetails() {
  await pickGroupMembers();
  await pressButton("Create");
  await pressButton("Chat details");
}

describe("a new group", () => {
  it("opens under its name", async () => {
    await pickGroupMembers();
    await fillField("Group name", "Audit");
    await pressButton("Create");
    await findHistoryText("You created the group");
    expect(screen.getByRole("heading", { name: "Audit" })).toBeVisible();
  });

  it("keeps the selection when its name is cancelled", async () => {
    await pickGroupMembers();
    await pressButton("Cancel");
    expect(
      await screen.findAllByRole("checkbox", { checked: true })
    ).toHaveLength(2);
  });
});

describe("a group's owner", () => {
  it("renames it", async () => {
    await renderOwnGroupDetails();
    await pressButton("Rename group");
    await fillField("Group name", "Year end");
    await pressButton("Save");
    await pressButton("Back");
    expect(
      await findHistoryText("You renamed the group to “Year end”")
    ).toBeOnTheScreen();
  });

  it("removes a member", async () => {
    await renderOwnGroupDetails();
    await pressButton("Remove Cy Díaz");
    await pressButton("Remove");
    expect(await screen.findByText("2 members")).toBeVisible();
  });
});

describe("a group's member", () => {
  it("can neither rename it nor remove others", async () => {
    await renderOpenChat("group");
    await pressButton("Chat details");
    await screen.findByText("Cy Díaz");
    expect(screen.queryAllByRole("button", { name: /Rename|Remove/ })).toEqual(
      []
    );
  });

  it("adds a colleague", async () => {
    const { server } = await renderOpenChat("group");
    server.createUser({ name: "Di Park" });
    await pressButton("Chat details");
    await pressButton("Add members");
    await toggleCheckbox(/^Di Park/);
    await pressButton(/^Add/);
    await screen.findByText("4 members");
    expect(await screen.findByText("Di Park")).toBeVisible();
  });

  it("leaves it", async () => {
    await renderOpenChat("group");
    await pressButton("Chat details");
    await pressButton("Leave group");
    await pressButton("Leave");
    expect(await screen.findByText("No chats yet – start one.")).toBeVisible();
  });

  it("loses the composer on being removed", async () => {
    const { bo, user } = await renderOpenChat("group");
    await bo.chat.removeGroupMember(bo.id, user.id);
    expect(await screen.findByText(/no longer a member/)).toBeVisible();
    expect(screen.queryByLabelText("Message")).toBeNull();
  });
});
