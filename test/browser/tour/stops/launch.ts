import type { Translation } from "@chancery/shared";
import {
  restartInScenario,
  tapButton,
  type StopListFactory,
  type TourAction
} from "../actions";

function acceptLockOffer(text: Translation): TourAction {
  return page =>
    Promise.all([
      page.waitForEvent("dialog").then(prompt => prompt.accept()),
      tapButton(text.profile.lock.turnOn)(page)
    ]);
}

/** These leave the navigation routes, so they end a tour. */
export const listLaunchStops: StopListFactory = text => [
  {
    name: "server-address",
    actions: [restartInScenario("first-launch", text.accounts.server.title)]
  },
  {
    name: "crash",
    actions: [restartInScenario("storage-failure", text.profile.crash.title)]
  }
];

/** These leave the app locked, so they end a tour. */
export const listLockStops: StopListFactory = text => [
  {
    name: "lock-offer",
    actions: [restartInScenario("biometrics", text.profile.lock.offerTitle)],
    stops: [
      {
        name: "lock",
        actions: [
          acceptLockOffer(text),
          restartInScenario("biometrics", text.profile.lock.locked)
        ]
      }
    ]
  }
];
