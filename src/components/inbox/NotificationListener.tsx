// PLACEHOLDER(messaging)
export function NotificationListener(): null {
  return null;
}
