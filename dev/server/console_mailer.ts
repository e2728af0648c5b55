import { inspect } from "node:util";
import type { Mailer } from "@chancery/server/mailer";

/** Prints each mail, so that activation and reset codes can be read in the terminal. */
export const consoleMailer: Mailer = {
  send({ to, subject, text }) {
    console.log(
      `\nMail to ${inspect(to, { breakLength: Infinity })}\nSubject: ${subject}\n\n${typeof text === "string" ? text : ""}`
    );
    return Promise.resolve([]);
  },
  close() {}
};

export const silentMailer: Mailer = {
  send: () => Promise.resolve([]),
  close() {}
};
