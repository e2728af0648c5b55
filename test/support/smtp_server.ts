import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime, { type Email } from "postal-mime";
import { SMTPServer } from "smtp-server";

interface ReceivedMail extends Email {
  envelopeSender: string;
  envelopeRecipients: string[];
}

function createRefusal(responseCode: number) {
  return Object.assign(new Error("Refused"), { responseCode });
}

/** A real SMTP server on loopback that parses and keeps what it receives. */
export async function startSmtpServer(port = 0) {
  const mails: ReceivedMail[] = [];
  const refusalCodesByAddress = new Map<string, number>();
  const refusedFileNames = new Set<string | null>();
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, callback) {
      const responseCode = refusalCodesByAddress.get(address);
      callback(responseCode ? createRefusal(responseCode) : null);
    },
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then(bytes => PostalMime.parse(bytes))
        .then(email => {
          if (
            email.attachments.some(file => refusedFileNames.has(file.filename))
          ) {
            throw createRefusal(552);
          }
          mails.push({
            ...email,
            envelopeSender: envelope.mailFrom ? envelope.mailFrom.address : "",
            envelopeRecipients: envelope.rcptTo.map(({ address }) => address)
          });
        })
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
    refusalCodesByAddress,
    refusedFileNames,
    close: () => new Promise<void>(resolve => server.close(resolve))
  };
}
