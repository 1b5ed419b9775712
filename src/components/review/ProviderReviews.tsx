// PLACEHOLDER(admin)
import type { ProviderDetail } from '../../services/api';

export function ProviderReviews(_props: { provider: ProviderDetail }): null {
  return null;
}
