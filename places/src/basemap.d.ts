/** Written by `build/basemap.ts`. Lines and rings are encoded polylines, longitude first. */
export interface Basemap {
  decimals: number;
  land: string[][];
  lakes: string[][];
  rivers: string[];
  countries: string[];
  regions: string[];
  counties: string[];
  regionNames: { name: string; position: [number, number] }[];
  /** Lines of name, lat, lon and population parted by "|", the most populous first. */
  towns: string;
}

declare const basemap: Basemap;
export default basemap;
