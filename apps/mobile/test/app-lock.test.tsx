import { createId } from "@chancery/client";
import { MAX_LOGIN_FAILURES } from "@chancery/shared";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { SYSTEM_ACTIVITY_TIMEOUT_MS } from "../src/features/me/lock/use-background-lock";
import { DeviceError } from "../src/platform";
import { setAppState } from "./support/app-state";
import {
  createTestPlatform,
  fillField,
  openTab,
  pressButton,
  renderSignedInApp,
  restartApp,
  submitSignIn
} from "./support/render-app";
import { findHistoryText, renderChatApp } from "./support/render-chat";
import { runAndFlushTimers } from "./support/timers";

const LOCK_TITLE = "Chancery is locked";
const OFFER_TITLE = "Turn on the biometric lock?";
const cancellation = new DeviceError("biometrics", "cancelled");

/** Afterwards the user cancels every prompt, unless the test says otherwise. */
async function acceptLockOffer({ biometrics }) {
  await pressButton("Turn on");
  await waitFor(() => expect(biometrics.verifyUser).toHaveBeenCalled());
  biometrics.verifyUser.mockClear().mockRejectedValue(cancellation);
}

function renderAppWithBiometrics() {
  const server = new FakeServer();
  const platform = createTestPlatform(server);
  platform.hasOpenSystemActivity = jest.fn(() => false);
  platform.biometrics.getBiometryType.mockResolvedValue("faceId");
  return renderSignedInApp({ server, platform });
}

async function renderAppWithLock() {
  const app = await renderAppWithBiometrics();
  await acceptLockOffer(app.platform);
  return app;
}

async function renderLockedApp() {
  const app = await renderAppWithLock();
  await setAppState("background", "active");
  await screen.findByText(LOCK_TITLE);
  return app;
}

async function renderChatAppWithLock() {
  const app = await renderChatApp();
  app.platform.biometrics.getBiometryType.mockResolvedValue("faceId");
  await setAppState("background", "active");
  await acceptLockOffer(app.platform);
  return app;
}

async function unlockWithFaceId({ biometrics }) {
  biometrics.verifyUser.mockResolvedValueOnce(undefined);
  await pressButton("Unlock with Face ID");
}

async function submitPassword(password: string) {
  await fillField("Password", password);
  await pressButton("Unlock with password");
}

async function expectUnlocked() {
  await screen.findByRole("tab", { name: "Directory" });
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
}

describe("the offer", () => {
  it("is not repeated after a restart", async () => {
    const { platform } = await renderAppWithBiometrics();
    await pressButton("Not now");
    restartApp(platform);
    await openTab("Me");
    await screen.findByRole("switch", { name: "Biometric lock" });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it("is absent on a phone without biometrics", async () => {
    await renderSignedInApp();
    await openTab("Me");
    await screen.findByText("Change password");
    expect(screen.queryByText(/biometric lock/i)).toBeNull();
  });

  it("enables nothing if the user is not verified", async () => {
    const { platform } = await renderAppWithBiometrics();
    platform.biometrics.verifyUser.mockRejectedValue(cancellation);
    await acceptLockOffer(platform);
    await setAppState("background", "active");
    await expectUnlocked();
  });
});

describe("a picker that puts the app in the background", () => {
  async function returnFromPickerAfter(elapsedMs: number) {
    const { platform } = await renderAppWithLock();
    platform.hasOpenSystemActivity.mockReturnValue(true);
    const startTime = Date.now();
    const getTime = jest.spyOn(Date, "now").mockReturnValue(startTime);
    await setAppState("background");
    getTime.mockReturnValue(startTime + elapsedMs);
    await setAppState("active");
    getTime.mockRestore();
  }

  it("does not lock it within the timeout", async () => {
    await returnFromPickerAfter(SYSTEM_ACTIVITY_TIMEOUT_MS);
    await expectUnlocked();
  });

  it.each([SYSTEM_ACTIVITY_TIMEOUT_MS + 1, -1])(
    "locks it after %i ms",
    async elapsedMs => {
      await returnFromPickerAfter(elapsedMs);
      expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
    }
  );
});

describe("the lock", () => {
  it("covers the app at launch", async () => {
    restartApp((await renderAppWithLock()).platform);
    await screen.findByText(LOCK_TITLE);
    expect(screen.queryAllByRole("tab")).toEqual([]);
  });

  it("opens with one prompt, although the prompt makes the app inactive", async () => {
    const { biometrics } = (await renderAppWithLock()).platform;
    biometrics.verifyUser.mockResolvedValueOnce(undefined);
    await setAppState("background", "active", "inactive", "active");
    await expectUnlocked();
    expect(biometrics.verifyUser).toHaveBeenCalledTimes(1);
  });

  it.each(["inactive", "background"] as const)(
    "does not reopen a cancelled prompt that made the app %s",
    async promptState => {
      const { biometrics } = (await renderAppWithLock()).platform;
      let rejectPrompt;
      biometrics.verifyUser.mockReturnValueOnce(
        new Promise((_resolve, reject) => (rejectPrompt = reject))
      );
      await setAppState("background", "active", promptState);
      await act(async () => rejectPrompt(cancellation));
      await setAppState("active");
      expect(biometrics.verifyUser).toHaveBeenCalledTimes(1);
    }
  );

  it("can be turned off", async () => {
    await renderAppWithLock();
    await openTab("Me");
    fireEvent.press(await screen.findByRole("switch", { checked: true }));
    await setAppState("background", "active");
    await expectUnlocked();
  });

  it("stays on after an expired session, without covering the new sign-in", async () => {
    const { server, user } = await renderAppWithLock();
    server.context.sessions.clear();
    await setAppState("background", "active");
    await submitSignIn(user);
    await expectUnlocked();
    await setAppState("background");
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });
});

describe("the password", () => {
  it("unlocks the app", async () => {
    await submitPassword((await renderLockedApp()).user.password);
    await expectUnlocked();
  });

  it("is refused if it is wrong", async () => {
    await renderLockedApp();
    await submitPassword(createId());
    expect(
      await screen.findByText("This is not your current password.")
    ).toBeOnTheScreen();
  });

  it("does not unlock an app that left the foreground meanwhile", async () => {
    const { server, user } = await renderLockedApp();
    const checkPassword = jest.fn(
      () => void (AppState.currentState = "background")
    );
    server.setRouteHandlers({ checkPassword });
    await submitPassword(user.password);
    await waitFor(() => expect(checkPassword).toHaveBeenCalled());
    expect(
      await screen.findByRole("button", {
        name: "Unlock with password",
        busy: false
      })
    ).toBeOnTheScreen();
  });

  it("locks the account at the fifth failure", async () => {
    await renderLockedApp();
    for (let count = 0; count < MAX_LOGIN_FAILURES; count++) {
      await submitPassword(createId());
    }
    expect(await screen.findByText(/is locked until/)).toBeOnTheScreen();
  });
});

describe("under the lock", () => {
  it("every button is disabled, because a hardware keyboard can still reach it", async () => {
    await renderChatAppWithLock();
    const buttons = await screen.findAllByRole("button", {
      name: /^(Bo Chen|New chat)/
    });
    await setAppState("background", "active");
    await screen.findByText(LOCK_TITLE);
    expect(buttons).toHaveLength(2);
    for (const button of buttons) expect(button).toBeDisabled();
  });

  it("a form keeps its typed text", async () => {
    const { platform } = await renderAppWithLock();
    await openTab("Me");
    await pressButton("Change password");
    await fillField("New password", "half typed");
    await setAppState("background", "active");
    await unlockWithFaceId(platform);
    expect(await screen.findByDisplayValue("half typed")).toBeOnTheScreen();
  });

  it("a message in the open chat stays unread", async () => {
    const { platform, bo, user } = await renderChatAppWithLock();
    await pressButton(/^Bo Chen/);
    await waitFor(() => expect(bo.messages[0].readBy).toEqual([user.id]));
    await setAppState("background", "active");

    await runAndFlushTimers(() => bo.sendText("Urgent"));
    expect(bo.messages[1].readBy).toEqual([]);

    await unlockWithFaceId(platform);
    await waitFor(() => expect(bo.messages[1].readBy).toEqual([user.id]));
  });

  it("a notification's tap waits until the app is unlocked", async () => {
    const { platform, bo } = await renderChatAppWithLock();
    await setAppState("background");
    platform.notifications.taps.dispatchTap({
      category: "chat",
      recordId: bo.id
    });
    await setAppState("active");
    expect(
      screen.queryByLabelText("Chat details", { includeHiddenElements: true })
    ).toBeNull();
    await unlockWithFaceId(platform);
    expect(await findHistoryText("Good morning")).toBeOnTheScreen();
  });
});
