import { createTransport, type SendMailOptions } from "nodemailer";
import { isLoopbackHost } from "./settings";

const SMTP_TIMEOUT_MS = 30_000;

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message. */
  send(message: SendMailOptions): Promise<void>;
  close(): void;
}

export function createSmtpMailer(smtpUrl: string): Mailer {
  const url = new URL(smtpUrl);
  const isLoopback = isLoopbackHost(url.hostname);
  // Explicit options, because nodemailer lets a URL's query string disable TLS.
  const transport = createTransport({
    pool: true,
    maxConnections: 10,
    host: url.hostname.replace(/^\[|\]$/g, ""),
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === "smtps:",
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    auth: url.username
      ? {
          user: decodeURIComponent(url.username),
          pass: decodeURIComponent(url.password)
        }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true
  });
  return {
    async send(message) {
      await transport.sendMail(message);
    },
    close: () => transport.close()
  };
}
