import { createTransport, type SendMailOptions } from "nodemailer";
import { isLoopbackHost } from "./settings";

const SMTP_TIMEOUT_MS = 30_000;

/** The fields that nodemailer sets on the error for an SMTP reply. */
export interface SmtpError {
  command?: string;
  responseCode?: number;
  recipient?: string;
  /** Set if every recipient was refused. */
  rejectedErrors?: SmtpError[];
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message for some recipient, with an error for each other one. */
  send(message: SendMailOptions): Promise<SmtpError[]>;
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
      const { rejectedErrors = [] } = await transport.sendMail(message);
      return rejectedErrors;
    },
    close: () => transport.close()
  };
}
