import { createId, SessionManager } from "@chancery/client";
import { ApiError, createFieldError } from "@chancery/shared";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { createMemoryDevice } from "@chancery/test/support/memory_device";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setAppState } from "./support/app-state";
import {
  fillField,
  openTile,
  pressButton,
  renderSignedInApp,
  restartApp
} from "./support/render-app";

const TRIP = {
  destination: "Hangzhou",
  start: "2027-03-16",
  end: "2027-03-18",
  purpose: "Site inspection"
};

/** An office in which Anna has saved one trip from another phone. */
async function createOffice(status, formData = TRIP) {
  const server = new FakeServer();
  const head = server.createUser({ name: "Grace Liu", role: "approver" });
  const applicant = server.createUser({ name: "Anna Novak" });
  server.rootUnit.headId = head.id;

  const manager = new SessionManager({
    ...server.clientOptions,
    ...createMemoryDevice()
  });
  await manager.signIn({
    login: applicant.workId,
    password: applicant.password
  });
  const request = await manager.store
    .getState()
    .session.api.call("saveApprovalRequest", {
      body: { id: createId(), type: "trip", status, formData }
    });
  manager.stopSession();
  return { server, head, applicant, request };
}

async function openTrip() {
  await openTile(/^Approvals/);
  await pressButton(/Hangzhou/);
}

async function renderTrip(status, role, formData?) {
  const office = await createOffice(status, formData);
  const app = await renderSignedInApp({
    server: office.server,
    user: office[role]
  });
  await openTrip();
  return { ...office, ...app };
}

function listBodies(server, routeName) {
  return server.requests
    .filter(({ name }) => name === routeName)
    .map(({ body }) => body);
}

async function recordOpinion(platform) {
  const button = await screen.findByRole("button", { name: "Hold to talk" });
  await act(async () => fireEvent(button, "accessibilityAction"));
  const [reportProgress] = platform.voiceRecorder.startRecording.mock.lastCall;
  await act(async () => reportProgress({ durationMs: 3000, level: 0.5 }));
  await act(async () => fireEvent(button, "accessibilityAction"));
  await screen.findByRole("button", { name: /^Play voice clip/ });
}

test("Read aloud speaks the applicant and the form", async () => {
  const { platform } = await renderTrip("pending", "head");
  await pressButton("Read aloud");
  await screen.findByRole("button", { name: "Read aloud" });
  expect(platform.speech.speakText).toHaveBeenCalledWith(
    expect.stringMatching(
      /Anna Novak[^]*Hangzhou, 3 days[^]*Purpose: Site inspection/
    ),
    expect.objectContaining({ language: "en-US" })
  );
});

test("reading aloud stops when the app locks", async () => {
  const { platform } = await renderTrip("pending", "head");
  const { biometrics, speech } = platform;
  biometrics.getBiometryType.mockResolvedValue("faceId");
  await setAppState("background", "active");
  await pressButton("Turn on");
  await waitFor(() => expect(biometrics.verifyUser).toHaveBeenCalled());
  speech.speakText.mockReturnValue(new Promise(() => {}));
  await pressButton("Read aloud");
  const { signal } = speech.speakText.mock.lastCall[1];
  expect(signal.aborted).toBe(false);
  await setAppState("background");
  expect(signal.aborted).toBe(true);
});

test("Chinese text is read with a Chinese voice in an English app", async () => {
  const { platform } = await renderTrip("pending", "head", {
    ...TRIP,
    purpose: "现场检查"
  });
  await pressButton("Read aloud");
  await screen.findByRole("button", { name: "Read aloud" });
  expect(platform.speech.speakText.mock.lastCall[1].language).toBe("zh-CN");
});

test("a voice opinion is deleted unsent if the decision is not confirmed", async () => {
  const { server, platform } = await renderTrip("pending", "head");
  await recordOpinion(platform);
  await pressButton("Reject");
  await pressButton("Cancel");
  await pressButton("Back");
  await pressButton("Discard");
  await waitFor(async () =>
    expect(await platform.files.listFiles()).toEqual([])
  );
  expect(listBodies(server, "decideApprovalRequest")).toEqual([]);
});

test("deciding is disabled offline", async () => {
  const { platform } = await renderTrip("pending", "head");
  const button = await screen.findByRole("button", { name: "Approve" });
  act(() => platform.network.setOnline(false));
  expect(button).toBeDisabled();
  expect(screen.getByText("Decisions need a connection.")).toBeVisible();
});

test("a draft is submitted under its own id", async () => {
  const { server, request } = await renderTrip("draft", "applicant");
  await pressButton("Submit");
  await screen.findByRole("button", { name: "Withdraw" });
  expect(listBodies(server, "saveApprovalRequest").at(-1)).toMatchObject({
    id: request.id,
    status: "pending",
    formData: TRIP
  });
});

test("a withdrawn request is copied to a draft with a new id", async () => {
  const { server, request } = await renderTrip("pending", "applicant");
  await pressButton("Withdraw");
  await screen.findByText("Withdraw this request?");
  await pressButton("Withdraw");
  await pressButton("Copy to a new draft");
  await pressButton("Save draft");
  await screen.findByText("Draft saved");
  const draft = listBodies(server, "saveApprovalRequest").at(-1);
  expect(draft).toMatchObject({ status: "draft", formData: TRIP });
  expect(draft.id).not.toBe(request.id);
});

test("unsaved input survives a restart", async () => {
  const { platform } = await renderTrip("draft", "applicant");
  await fillField("Purpose", "Bridge survey");
  restartApp(platform);
  await openTrip();
  expect(await screen.findByDisplayValue("Bridge survey")).toBeVisible();
});

test("the server's field error appears under its field", async () => {
  const { server } = await renderTrip("draft", "applicant");
  server.setRouteHandlers({
    saveApprovalRequest: () =>
      Promise.reject(createFieldError("formData.end", "request_span_too_long"))
  });
  await pressButton("Submit");
  expect(
    await screen.findByText("Some entries need correcting.")
  ).toBeVisible();
  expect(
    screen.getByText("One request can cover at most 366 days.")
  ).toBeVisible();
});

test("a queued request that the server refuses is reported and can be edited", async () => {
  const { server, platform } = await renderTrip("draft", "applicant");
  await fillField("Purpose", "Bridge survey");
  act(() => platform.network.setOnline(false));
  await pressButton("Submit");
  await screen.findByText("Waiting to send");
  server.setRouteHandlers({
    saveApprovalRequest: () =>
      Promise.reject(new ApiError(409, "no_approver", "No route"))
  });
  act(() => platform.network.setOnline(true));

  await screen.findByText(/^Your request was not sent. There is nobody/);
  await pressButton(/Hangzhou/);
  await pressButton("Edit");
  expect(await screen.findByDisplayValue("Bridge survey")).toBeVisible();
});

test("opening a request dismisses its notification", async () => {
  const { server, applicant, request } = await createOffice("pending");
  const { platform } = await renderSignedInApp({ server, user: applicant });
  await setAppState("active");
  await platform.notifications.showNotification({
    id: `approval:${request.id}`,
    target: { category: "approval", recordId: request.id }
  });
  expect(platform.notifications.shownById.size).toBe(1);
  await openTrip();
  await waitFor(() => expect(platform.notifications.shownById.size).toBe(0));
});
