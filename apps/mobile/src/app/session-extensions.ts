import type { ComponentType, PropsWithChildren } from "react";
import { FileCacheMaintenance } from "../features/files/FileCacheMaintenance";

/** Wrap every signed-in screen, sheet and dialog, outermost first. They cannot open a sheet or a dialog themselves. */
export const sessionProviders: ComponentType<PropsWithChildren>[] = [];

/** Mounted beside the screens while a user is signed in, for background work such as reminders. */
export const sessionComponents: ComponentType[] = [FileCacheMaintenance];
