export * from "./lock/AppLockProvider";
export * from "./lock/LockOffer";
export * from "./badge-counts";
