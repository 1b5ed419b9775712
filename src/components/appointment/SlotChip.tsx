// PLACEHOLDER(appointments)
export function SlotChip(_props: {
  slotStart: string;
  isSelected?: boolean;
  onPress(): void;
}): null {
  return null;
}
