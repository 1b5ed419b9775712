// PLACEHOLDER(rides)
export function RunningRideCard(): null {
  return null;
}
