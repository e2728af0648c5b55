import type { Mailer } from "@chancery/server/mailer";
import { waitUntil } from "./wait_until";

type MailMessage = Parameters<Mailer["send"]>[0];

export function findAccountCode(mailText: unknown) {
  return /^[A-Z0-9]{4}-[A-Z0-9]{4}-[A-Z0-9]{4}$/m.exec(String(mailText))?.[0];
}

export class MemoryMailer implements Mailer {
  messages: MailMessage[] = [];

  async send(message: MailMessage) {
    this.messages.push(message);
    return [];
  }

  close() {}

  /** Waits for a mail with a code to `address`, removes it and returns the code. */
  async takeCode(address: string) {
    const message = await waitUntil(() =>
      this.messages.find(
        ({ to, text }) =>
          JSON.stringify(to).includes(`"${address}"`) && findAccountCode(text)
      )
    );
    this.messages = this.messages.filter(other => other !== message);
    return findAccountCode(message.text)!;
  }
}
