export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** The in-app path that a tap opens. */
  link: string;
  isUrgent: boolean;
};

export type OpenedNotification = Pick<LocalNotification, 'id' | 'link'>;

export type NotificationService = {
  /** Asks for permission, and returns the device's APNs or FCM token if the build has one. */
  register(): Promise<string | null>;
  isPermitted(): Promise<boolean>;
  /** Returns whether the system displayed the notification. */
  show(notification: LocalNotification): Promise<boolean>;
  /** Also reports the notification that started the app. Returns the function that removes `listener`. */
  addOpenListener(listener: (notification: OpenedNotification) => void): () => void;
  dismissAll(): Promise<void>;
};
