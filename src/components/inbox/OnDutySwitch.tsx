// PLACEHOLDER(messaging)
export function OnDutySwitch(): null {
  return null;
}
