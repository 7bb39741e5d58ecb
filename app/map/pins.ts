import { Marker, type Map as MapLibre } from 'maplibre-gl';
import { toLonLat } from './geometry';
import type { Pin } from './scene';

/** Gives a function that shows pins as buttons. One that stays is kept, and so is its focus. */
export function createPins(map: MapLibre, onPress: (key: string) => void): (pins: Pin[]) => void {
  const markers = new Map<string, Marker>();

  function add(pin: Pin): Marker {
    const element = document.createElement('button');
    element.append(document.createElement('span'));
    element.addEventListener('click', (event) => {
      event.stopPropagation();
      onPress(pin.key);
    });
    const marker = new Marker({ element }).setLngLat(toLonLat(pin)).addTo(map);
    markers.set(pin.key, marker);
    return marker;
  }

  return (pins) => {
    const wanted = new Set(pins.map(({ key }) => key));
    for (const [key, marker] of markers) {
      if (wanted.has(key)) continue;
      if (marker.getElement() === document.activeElement) map.getCanvas().focus();
      marker.remove();
      markers.delete(key);
    }
    for (const pin of pins) {
      const button = (markers.get(pin.key)?.setLngLat(toLonLat(pin)) ?? add(pin)).getElement();
      button.dataset.kind = pin.kind;
      button.title = pin.label;
      button.setAttribute('aria-label', pin.label);
      button.setAttribute('aria-expanded', String(pin.isSelected));
      (button.firstChild as HTMLElement).textContent = pin.text;
    }
  };
}
