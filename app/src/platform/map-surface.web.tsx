import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { Drawing } from '../../map/draw';
import type { MapEvent } from '../../map/scene';
import type { MapSurfaceProps } from './map-props';

const WORKER_URL = '/generated/map-worker.js';

const style = { position: 'absolute', inset: 0 } as const;

export function MapSurface({ scene, onEvent }: MapSurfaceProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const drawing = useRef<Drawing>(undefined);
  const tell = useEffectEvent((event: MapEvent) => onEvent(event));
  const latestScene = useEffectEvent(() => scene);

  useEffect(() => {
    async function start(): Promise<void> {
      const { drawMap, loadFonts, setWorkerUrl } = await import('../../map/draw');
      await loadFonts();
      setWorkerUrl(WORKER_URL);
      if (container.current) drawing.current ??= drawMap(container.current, latestScene(), tell);
    }
    start().catch(() => tell({ type: 'failed' }));
    return () => {
      drawing.current?.remove();
      drawing.current = undefined;
    };
  }, []);
  useEffect(() => drawing.current?.show(scene), [scene]);

  return <div ref={container} style={style} />;
}
