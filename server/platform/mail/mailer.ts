/** Plain text only, so that nothing a user typed can become markup. */
export type Mail = { to: string; subject: string; text: string };

export type Mailer = {
  /** Resolves once the mail server has taken the mail. Refuses with `mail_unavailable` or `invalid_email`. */
  send(mail: Mail): Promise<void>;
};
