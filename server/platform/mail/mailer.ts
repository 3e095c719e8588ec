/** Plain text only, so that nothing a user typed can become markup. */
export type Mail = { to: string; subject: string; text: string };

export type Mailer = {
  /**
   * Refuses with `mail_unavailable` or `invalid_email` only if the mail will not arrive. One that the mail server has
   * received, and has not answered within `answerWithinMs`, counts as sent: it most likely arrives.
   */
  send(mail: Mail, options?: { answerWithinMs?: number }): Promise<void>;
};
