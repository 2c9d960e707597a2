export type Notifications = object;

export const deviceNotifications: Notifications = {};
