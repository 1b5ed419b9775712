import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import type { PlatformServices } from '../src/services/platform/types';

export function mountApp(services: PlatformServices): void {
  createRoot(document.getElementById('root')!).render(<App services={services} />);
}
