export * from "./lock/AppLockProvider";
export * from "./lock/LockOffer";
export * from "./use-attention-count";
