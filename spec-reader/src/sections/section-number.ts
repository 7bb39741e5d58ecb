/** As it is stored: "08 71 00" is "087100". */
export function packed(printed: string): string {
  return printed.replace(/\s/g, '').toUpperCase();
}
