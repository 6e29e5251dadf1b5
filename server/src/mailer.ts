export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with a `RecipientRejectedError` when a retry cannot succeed. */
  send(mail: Mail): Promise<void>;
}

export class RecipientRejectedError extends Error {}
