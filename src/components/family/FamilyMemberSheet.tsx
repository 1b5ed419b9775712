// PLACEHOLDER(admin)
import type { FamilyMember } from '../../services/api';

export function FamilyMemberSheet(_props: {
  member?: FamilyMember;
  onSaved?(member: FamilyMember): void;
  onClose(): void;
}): null {
  return null;
}
