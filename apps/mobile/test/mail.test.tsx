import { createId } from "@chancery/client";
import { ApiError } from "@chancery/shared";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import {
  fillField,
  openTab,
  openTile,
  pressButton,
  renderSignedInApp,
  restartApp
} from "./support/render-app";

function createMail(from, fields = {}) {
  const sentAt = "2027-03-01T08:00:00.000Z";
  return {
    id: createId(),
    threadId: "thread",
    fromId: from.id,
    from,
    toIds: [],
    ccIds: [],
    firstRecipients: [],
    recipientCount: 1,
    subject: "Budget review",
    preview: "",
    body: "Please send your figures.",
    attachments: [],
    replyToId: null,
    folder: "inbox",
    read: true,
    revision: 0,
    sentAt,
    listedAt: sentAt,
    ...fields
  };
}

async function openMailScreen() {
  await openTile("Mail");
}

/** Opens an inbox with one thread. `writes` records each write that the server accepts. */
async function openInbox(mailFields = {}) {
  AppState.currentState = "active";
  const server = new FakeServer();
  const author = server.createUser({ name: "Grace Liu" });
  const mail = createMail(author, mailFields);
  const mails = [mail];
  const writes = [];
  const recordWrite =
    route =>
    ({ params, body }) =>
      void writes.push({ route, ...params, ...body });
  server.setRouteHandlers({
    countUnreadMail: () => ({ count: 0 }),
    listMail: () => ({ items: [], nextCursor: null }),
    listMailThreads: ({ query }) => ({
      items:
        query.folder === "inbox"
          ? [
              {
                ...mail,
                mailIds: [mail.id],
                unreadIds: [],
                hasAttachments: false
              }
            ]
          : [],
      nextCursor: null
    }),
    getMailThread: () => ({
      mail,
      mailIds: mails.map(({ id }) => id),
      items: mails,
      nextCursor: null
    }),
    sendMail: recordWrite("sendMail"),
    saveMailDraft: recordWrite("saveMailDraft"),
    discardMailDraft: recordWrite("discardMailDraft"),
    updateMails: recordWrite("updateMails")
  });
  const app = await renderSignedInApp({ server });
  await openMailScreen();
  await screen.findByText("Budget review");

  function receiveMail(newMail) {
    mails.unshift(newMail);
    server.context.sendToUsers([app.user.id], {
      type: "topic.change",
      data: { topic: "mail" }
    });
  }
  const setOnline = isOnline =>
    act(async () => app.platform.network.setOnline(isOnline));
  const expectWrites = expected =>
    waitFor(() => expect(writes).toMatchObject(expected));
  return { ...app, author, mail, writes, receiveMail, setOnline, expectWrites };
}

test("opening a thread marks its unread mail as read", async () => {
  const { mail, expectWrites } = await openInbox({ read: false });
  await pressButton(/Budget review/);
  await expectWrites([{ route: "updateMails", ids: [mail.id], read: true }]);
});

test("Undo restores a trashed thread", async () => {
  const { mail, expectWrites } = await openInbox();
  fireEvent(screen.getByText("Budget review"), "longPress");
  await pressButton("Move to Trash");
  await pressButton("Undo");
  await expectWrites([
    { ids: [mail.id], isTrashed: true },
    { ids: [mail.id], isTrashed: false }
  ]);
});

test("a mail that arrives does not change the recipient of a quick reply", async () => {
  const { server, author, receiveMail, expectWrites } = await openInbox();
  await pressButton(/Budget review/);
  await screen.findByText("Reply to Grace Liu");
  receiveMail(createMail(server.createUser(), { body: "I object" }));
  await screen.findByText("I object");
  await pressButton("Agreed");
  await expectWrites([{ route: "sendMail", toIds: [author.id] }]);
});

test("an offline draft survives a restart", async () => {
  const { platform, setOnline } = await openInbox();
  await setOnline(false);
  await pressButton("Write a mail");
  await fillField("Message", "Written in the tunnel");
  restartApp(platform);
  await openMailScreen();
  await openTab("Drafts");
  await pressButton(/Written in the tunnel/);
  expect(await screen.findByDisplayValue("Written in the tunnel")).toBeTruthy();
});

test("a reply queued offline is sent once after a restart", async () => {
  const { platform, setOnline, expectWrites } = await openInbox();
  await pressButton(/Budget review/);
  await screen.findByText("Reply to Grace Liu");
  await setOnline(false);
  await pressButton("Received");
  restartApp(platform);
  await openMailScreen();
  await setOnline(true);
  await expectWrites([{ route: "sendMail", body: "Received" }]);
});

test("editing a queued mail turns it back into a draft", async () => {
  const { setOnline, expectWrites } = await openInbox();
  await pressButton(/Budget review/);
  await screen.findByText("Reply to Grace Liu");
  await setOnline(false);
  await pressButton("Agreed");
  await pressButton(/Waiting to send/);
  await pressButton("Edit");
  await setOnline(true);
  await expectWrites([{ route: "saveMailDraft", body: "Agreed" }]);
});

test("edits after a completed sync continue the same draft", async () => {
  const { writes, expectWrites } = await openInbox();
  await pressButton("Write a mail");
  await fillField("Subject", "First");
  await screen.findByText("Draft saved");
  await fillField("Subject", "Second");
  const [{ id, version }] = writes;
  await expectWrites([
    { subject: "First" },
    { id, subject: "Second", version: { ...version, revision: 2 } }
  ]);
});

test("a draft that conflicts with another device is kept under a new id", async () => {
  const { server } = await openInbox();
  const savedIds = [];
  server.setRouteHandlers({
    saveMailDraft: ({ params }) => {
      savedIds.push(params.id);
      if (params.id === savedIds[0]) {
        throw new ApiError(409, "mail_draft_conflict", "Changed elsewhere");
      }
    }
  });
  await pressButton("Write a mail");
  await fillField("Subject", "From the phone");
  await screen.findByText(/This version is kept separately/);
  await waitFor(() => expect(new Set(savedIds).size).toBe(2));
});

test("a draft that was emptied is discarded when the editor closes", async () => {
  const { writes } = await openInbox();
  await pressButton("Write a mail");
  await fillField("Subject", "Never mind");
  await fillField("Subject", "");
  await pressButton("Back");
  await waitFor(() => expect(writes.at(-1)?.route).toBe("discardMailDraft"));
});
