// PLACEHOLDER(messaging)
export function InboxButton(_props: { isOnGradient?: boolean }): null {
  return null;
}
