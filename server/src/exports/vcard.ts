import type { Contact } from '@leads/contract/catalogue/records';
import { component, serialise, textProperty } from './components';

/** "Mary Ann Lee, AIA" as family name, given names, middle names, prefix and suffix. */
function nameParts(name: string): string[] {
  const [person = '', ...suffixes] = name.split(',');
  const given = person.trim().split(/\s+/);
  const family = given.pop() ?? '';
  return [family, given.join(' '), '', '', suffixes.join(',').trim()];
}

/** Version 3.0, the newest that iPhones, Android and Outlook all read. */
export function vcard(contact: Contact & { companyName: string }): string {
  const { id, name, title, companyName, phone, email } = contact;
  return serialise(
    component('vcard', [
      textProperty('version', '3.0'),
      textProperty('uid', `contact:${id}`),
      textProperty('fn', name),
      textProperty('n', nameParts(name)),
      textProperty('org', [companyName]),
      textProperty('title', title),
      // A phone number has no way to escape a line break.
      ['tel', { type: 'WORK' }, 'phone-number', phone?.replace(/[\s\p{Cc}]+/gu, ' ') || null],
      textProperty('email', email, { type: 'WORK' }),
    ]),
  );
}
