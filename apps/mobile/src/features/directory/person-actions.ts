import type { User } from "@chancery/shared";
import type { IconComponent } from "../../components/ui";
import type { TranslationKey } from "../../i18n";
import { scheduleMeetingAction, viewCalendarAction } from "../calendar";
import { messagePersonAction } from "../chat";
import { mailPersonAction } from "../mail";

export interface PersonAction {
  labelKey: TranslationKey;
  icon: IconComponent;
  /** A hook that returns the press handler, which may be async. */
  useHandler: () => (user: User) => unknown;
}

/** From left to right, on the page of any other active person. */
export const personActions: PersonAction[] = [
  messagePersonAction,
  mailPersonAction,
  scheduleMeetingAction,
  viewCalendarAction
];
