import { anyOf, pattern } from './pattern';

/** 08 71 00, 087100, 08 7100, 07 95 13.13, the military's 01 33 00.00 10, and the older 08710. */
export const SECTION_NUMBER =
  /(?<![\d.])(?:[0-4]\d ?\d\d ?\d\d(?:\.\d\d [1-4]0(?= |$)|\.\d{1,2})?|[01]\d ?\d{3})[A-Z]?(?![\da-z])/;

export const SECTION_WORD =
  /(?:spec(?:ification)?\.? )?(?:sections?|document)(?: no\.?| ?#|:| [-–](?= ))?/;

const PAGE_OF = /\bpage\s?(?:no\.?|[|:-])?\s?\d{1,4}\b/;

/** What only a header or a footer ends a cell with: "08 71 00 - 3", "Page 3 of 9". */
export const PAGE_MARK = pattern`(?:${SECTION_NUMBER} ?[-–—/] ?\d{1,3}|${PAGE_OF})(?: of \d+)?(?:\t|$)|^${SECTION_NUMBER} ?[-–—] ?\d{1,3} `;

export const END_OF_SECTION = pattern`^[-–—*\s]{0,12}end\sof\s(?:section|document|specification|${SECTION_NUMBER})(?!\stable)|^[-–—* ]{2,12}e ?n ?d[-–—* ]{2,12}$`;

/** The first row of a section's text. */
export const OPENING =
  /^(?:part\s?(?:[-–] )?(?:1|one|I)\b|(?:1(?:\.0{1,2})?\.?\s(?:[-–]\s)?)?general:?$|1\.0?1\.?\s[a-z])/i;

export const LAST_PART =
  /^(?:part\s?(?:[-–] )?(?:3|three|III)\b|(?:3\.?\s)?execution$|3\.0?1\s[a-z])/i;

export const CONTENTS_TITLE = anyOf('table of contents', '^contents', '^index');

export const BLANK_PAGE = anyOf('intentionally', 'left blank', '^blank page');
