import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

/** Plays the page inside the map's WebView: it loads, and looks where the app tells it to. */
export async function mapPage() {
  const webView = await screen.findByLabelText('Map');
  const tell = (message) =>
    fireEventAsync(webView, 'message', { nativeEvent: { data: JSON.stringify(message) } });
  const scene = () => JSON.parse(webView.props.posted.at(-1));

  await tell({ type: 'ready' });
  const { box } = await waitFor(() => scene().camera);
  const centre = { lat: (box.south + box.north) / 2, lon: (box.west + box.east) / 2 };
  await tell({ type: 'moved', viewport: { ...box, zoom: 10 }, centre });
  return {
    /** The last that the app sent. */
    scene,
    press: (label) =>
      tell({ type: 'pressed', key: scene().pins.find((pin) => pin.label === label).key }),
  };
}
