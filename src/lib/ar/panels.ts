import type { ModelScene } from '@/lib/models/scene';

/** A centre and a size, in metres from the panel's centre, with y up. */
export type PanelBox = { x: number; y: number; width: number; height: number };

export type PanelShape =
  | (PanelBox & { type: 'rectangle'; color: string })
  | (PanelBox & { type: 'text'; text: string; color: string; fontSize: number; isBold?: boolean })
  | (PanelBox & { type: 'image'; uri: string })
  | (PanelBox & { type: 'video'; uri: string; isPlaying: boolean })
  | (PanelBox & { type: 'model'; scene: ModelScene })
  | { type: 'line'; points: [number, number][]; color: string; thickness: number };

/** An upright surface. Later shapes cover earlier ones. */
export type Panel = { width: number; height: number; shapes: PanelShape[] };
