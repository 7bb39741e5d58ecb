import type { ViewerCommand, ViewerEvent } from './bridge';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

export function tell(event: ViewerEvent): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(event));
  else parent.postMessage(event, location.origin);
}

export function onCommand(obey: (command: ViewerCommand) => void): void {
  function onMessage({ source, origin, data }: MessageEvent<string | ViewerCommand>): void {
    const isFromApp = window.ReactNativeWebView
      ? source === null
      : source === parent && origin === location.origin;
    if (isFromApp) obey(typeof data === 'string' ? (JSON.parse(data) as ViewerCommand) : data);
  }
  // Android's WebView dispatches on the document, without bubbling.
  window.addEventListener('message', onMessage, true);
}
