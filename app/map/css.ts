import type { Colors } from '../src/ui/theme';

/** The few rules that MapLibre needs, in place of its own stylesheet, and the look of the pins. */
export const css = (colors: Colors): string => `
.maplibregl-map { overflow: clip; isolation: isolate; -webkit-tap-highlight-color: transparent; }
.maplibregl-canvas, .maplibregl-marker { position: absolute; top: 0; left: 0; }
.maplibregl-interactive { cursor: grab; user-select: none; -webkit-user-select: none; }
.maplibregl-interactive, .maplibregl-interactive canvas { touch-action: none; }
.maplibregl-ctrl-bottom-right { position: absolute; right: 0; bottom: 0; z-index: 2; }
.maplibregl-ctrl-attrib {
  padding: 1px 6px; background: ${colors.ground}; color: ${colors.quietInk};
  font: 10px/14px SourceSans, sans-serif;
}
.maplibregl-ctrl-attrib a { color: inherit; }
.maplibregl-ctrl-attrib-button, .maplibregl-attrib-empty { display: none; }

.maplibregl-marker {
  display: grid; place-items: center; min-width: 44px; height: 44px; padding: 0;
  border: 0; background: none; cursor: pointer; will-change: transform;
}
.maplibregl-marker span {
  box-sizing: border-box; min-width: 18px; height: 18px; border: 2px solid ${colors.ground};
  border-radius: 3px; background: ${colors.accent}; box-shadow: 0 1px 3px rgba(0, 0, 0, 0.4);
}
.maplibregl-marker[data-kind='company'] span { border-radius: 50%; background: ${colors.ink}; }
.maplibregl-marker[data-kind='cluster'] span {
  min-width: 28px; height: 28px; padding: 0 6px; border: 1.5px solid ${colors.accent};
  background: ${colors.ground}; color: ${colors.accent};
  font: 14px/25px SourceSansSemiBold, sans-serif;
}
.maplibregl-marker:hover span { scale: 1.15; }
.maplibregl-marker[aria-expanded='true'] span { scale: 1.25; outline: 2px solid ${colors.ink}; }
`;
