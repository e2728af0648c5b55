import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime, { type Email } from "postal-mime";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail extends Email {
  envelopeRecipients: string[];
}

/** A real SMTP server on loopback that parses and keeps what it receives. */
export async function startSmtpServer(port = 0) {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then(bytes => PostalMime.parse(bytes))
        .then(email =>
          mails.push({
            ...email,
            envelopeRecipients: envelope.rcptTo.map(({ address }) => address)
          })
        )
        .then(() => callback(), callback);
    }
  });
  // A client that is killed resets its connection, which is not a test failure.
  server.on("error", () => {});
  await new Promise<void>(resolve => server.listen(port, "127.0.0.1", resolve));
  const address = server.server.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${address.port}`,
    port: address.port,
    mails,
    close: () => new Promise<void>(resolve => server.close(resolve))
  };
}
