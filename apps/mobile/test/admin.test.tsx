import { createId } from "@chancery/client";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { screen, waitFor } from "@testing-library/react-native";
import {
  fillField,
  openTile,
  pressButton,
  renderSignedInApp
} from "./support/render-app";

async function openConsole(memberFields = {}) {
  const server = new FakeServer();
  const user = server.createUser({ role: "admin" });
  const { password: _password, ...account } = server.createUser({
    name: "Grace Liu"
  });
  const member = {
    ...account,
    state: "active",
    isActivated: true,
    lockedUntil: null,
    ...memberFields
  };
  server.setRouteHandlers({
    getMemberCounts: () => ({ active: 2, invited: 0, locked: 0, disabled: 0 }),
    listMembers: () => ({ items: [member], nextCursor: null }),
    getMember: () => member
  });
  await renderSignedInApp({ server, user });
  await openTile("Admin Console");
  return { server, user, member };
}

async function openMember(memberFields = {}) {
  const app = await openConsole(memberFields);
  await pressButton("Units and members");
  await pressButton(/Grace Liu/);
  return app;
}

test("an open console closes to an admin who loses the role", async () => {
  const { server, user } = await openConsole();
  await screen.findByText("Units and members");
  const { password: _password, ...account } = user;
  server.setRouteHandlers({
    getAccount: () => ({ ...account, role: "staff" })
  });
  server.context.sendToUsers([user.id], {
    type: "topic.change",
    data: { topic: "accounts" }
  });

  await screen.findByText("Only admins can use the Admin Console.");
  expect(screen.queryByText("Units and members")).toBeNull();
});

test("the setup banner disappears when the organization gains a second member", async () => {
  const server = new FakeServer();
  const user = server.createUser({ role: "admin" });
  await renderSignedInApp({ server, user });
  await screen.findByText("Set it up");
  server.createUser();
  server.context.publishChange([user.id], "directory");
  await waitFor(() =>
    expect(screen.queryAllByText("Set it up")).toHaveLength(0)
  );
});

test("unlocking a member removes the notice", async () => {
  const { server, member } = await openMember({
    state: "locked",
    lockedUntil: "2027-03-01T10:15:00.000Z"
  });
  server.setRouteHandlers({
    unlockMember: () =>
      void Object.assign(member, { state: "active", lockedUntil: null })
  });
  await pressButton("Unlock");
  await waitFor(() =>
    expect(screen.queryAllByText(/^Locked until/)).toHaveLength(0)
  );
});

test("an edit sends only the changed field", async () => {
  const { server, member } = await openMember();
  const updateUser = jest.fn(() => member);
  server.setRouteHandlers({ updateUser });
  await pressButton("Edit");
  await fillField("Work phone", "555-0100");
  await pressButton("Save");
  await waitFor(() =>
    expect(updateUser).toHaveBeenCalledWith(
      expect.objectContaining({ body: { phone: "555-0100" } })
    )
  );
});

test("an audit entry shows the old and the new value", async () => {
  const { server } = await openConsole();
  const person = {
    id: createId(),
    workId: "0211",
    name: "Grace Liu",
    title: "",
    avatarUrl: null
  };
  const event = {
    id: 1,
    at: "2027-03-01T10:00:00.000Z",
    action: "user_updated",
    actor: person,
    subject: person,
    unitPath: "Office/Finance",
    details: { role: "approver", previousRole: "admin" }
  };
  server.setRouteHandlers({
    listAuditEvents: () => ({ items: [event], nextCursor: null })
  });
  await pressButton("Audit log");
  await pressButton(/Member edited/);
  expect(await screen.findByText("Admin → Approver")).toBeOnTheScreen();
});
