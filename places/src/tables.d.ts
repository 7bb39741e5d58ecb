/** Written by `build/tables.ts`. Each table is sorted lines of fields parted by "|". */
declare const tables: {
  /** key, name, region, county key, lat, lon, population */
  towns: string;
  /** ZIP, town name, region, county key, lat, lon */
  zips: string;
  /** key, region, lat, lon */
  counties: string;
};
export default tables;
