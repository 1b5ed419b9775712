// PLACEHOLDER(dispatch)
export function DriverListener(): null {
  return null;
}
