/** The text of a one-page section that lists `makers`. */
export function sectionText(number, title, makers) {
  return [
    `SECTION ${number} - ${title}`,
    'PART 1 - GENERAL',
    '1.1 SUMMARY',
    `A. This section includes ${title.toLowerCase()}.`,
    'PART 2 - PRODUCTS',
    '2.1 MANUFACTURERS',
    'A. Acceptable Manufacturers:',
    ...makers.map((maker, index) => `${index + 1}. ${maker}`),
    'PART 3 - EXECUTION',
    '3.1 INSTALLATION',
    'A. Install as shown.',
    'END OF SECTION',
  ].join('\n');
}

export const roofing = sectionText('07 55 00', 'MEMBRANE ROOFING', [
  'Northlake Roofing',
  'Veltrane',
]);
export const painting = sectionText('09 90 00', 'PAINTING', ['Halvorsen Coatings']);
