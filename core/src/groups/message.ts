/** `messages/{id}`. */
export interface Message {
  id: string;
  groupId: string;
  userId: string;
  /** Matches the stored message to its entry in the sender's outbox. */
  requestId: string;
  text: string;
  sentAt: number;
  hidden: boolean;
}
