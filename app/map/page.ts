import { drawMap, loadFonts, type Drawing } from './draw';
import type { PageMessage, Scene } from './scene';

declare const ReactNativeWebView: { postMessage(message: string): void };

let drawing: Drawing | undefined;

function tell(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function onMessage({ data }: MessageEvent<string>): void {
  const scene = JSON.parse(data) as Scene;
  try {
    if (drawing) drawing.show(scene);
    else drawing = drawMap(document.body, scene, tell);
  } catch {
    tell({ type: 'failed' });
  }
}

// Android's WebView dispatches on the document, without bubbling.
window.addEventListener('message', onMessage, true);
void loadFonts().then(() => tell({ type: 'ready' }));
