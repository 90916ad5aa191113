export interface OutgoingSms {
  /** E.164. */
  to: string;
  body: string;
}

export interface SmsReply {
  /** E.164. */
  from: string;
  body: string;
}

export interface SmsSender {
  /** Rejects with `RecipientRejectedError` when the carrier refuses the number. */
  sendSms(sms: OutgoingSms): Promise<void>;
  /** A reply is acknowledged only after `handleReply` resolves, so the carrier repeats one that was not stored. */
  receiveReplies(handleReply: (reply: SmsReply) => Promise<void>): void;
  close(): void;
}
