import { create } from 'zustand';

import type { Panel } from '@/lib/ar/panels';
import type { Anchor } from '@/lib/hmi/placement';

export type AnchorRequest = {
  name: string;
  anchor: Anchor | null;
  /** What the AR view shows at the anchor. */
  panel: Panel;
  onChange: (anchor: Anchor | null) => void;
};

/** Connects a form's anchor field to the placement screen above it. Route parameters can hold no callback. */
export const useAnchorRequestStore = create<{ request: AnchorRequest | null }>(() => ({ request: null }));
