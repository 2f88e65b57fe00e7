interface NotificationKey {
  /** Why the notification is sent. Contains no slash. */
  reason: string;
  /** What it is about, such as one entry per dose. No entry contains a comma. */
  subjects: string[];
}

export function formatNotificationId({ reason, subjects }: NotificationKey): string {
  return `${reason}/${subjects.join(',')}`;
}

export function parseNotificationId(id: string): NotificationKey {
  const separatorIndex = id.indexOf('/');
  return { reason: id.slice(0, separatorIndex), subjects: id.slice(separatorIndex + 1).split(',') };
}
