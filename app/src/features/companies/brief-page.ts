import { formatValueRange } from '@leads/contract/catalogue/money';
import type { CompanyProfile, Contact } from '@leads/contract/catalogue/records';
import { stageLabels, tradeLabels } from '@leads/contract/catalogue/vocabulary';
import { calendarDateOf, formatDate } from '@leads/contract/dates/calendar';
import type { BrandCount, FirmShare } from '@leads/contract/spec-share/routes';
import type { CompanyProject } from '../../api/catalogue';
import { formatCount } from '../../ui/format/count';
import { joinFacts } from '../../ui/format/line';
import { formatAddress, formatTown } from '../../ui/format/place';
import { html, type Html } from '../../ui/html';
import { isHeadingToBid } from '../projects/bid-status';
import { explainNoShare, formatBasis, formatOutOf, formatPercent } from '../spec-share/wording';
import { briefStyle } from './brief-style';

interface Note {
  body: string;
  updatedAt: string;
}

/** A part is undefined when it could not be loaded. */
export interface Brief {
  company: CompanyProfile;
  share: FirmShare | undefined;
  projects: CompanyProject[] | undefined;
  notes: Note[] | undefined;
  asOf: Date;
}

/** What one page holds. The notes share their lines. */
const ROOM = {
  ownBrands: 3,
  brands: 7,
  years: 5,
  projects: 8,
  contacts: 5,
  notes: 3,
  noteLines: 12,
};

const remark = (text: string): Html => html`<p class="quiet">${text}</p>`;
const notLoaded = remark('Not loaded on this device.');
const dayOf = (instant: Date | string): string => formatDate(calendarDateOf(new Date(instant)));

function rest(total: number, shown: number): Html | false {
  if (total === 0) return remark('None.');
  return total > shown && remark(`${formatCount(total - shown)} more in the app.`);
}

function brandRow({ brand, relation, named, basisOfDesign }: BrandCount, projects: number): Html {
  const parts = [named, basisOfDesign].map(
    (count) => count > 0 && html`<i style="width: ${(100 * count) / projects}%"></i>`,
  );
  return html`<tr>
    <th>${joinFacts(brand, relation === 'ours' && 'Ours')}</th>
    <td><div class="bar ${relation}">${parts}</div></td>
    <td class="count">${formatCount(named)} (${formatPercent(named, projects)})</td>
    <td class="count">${formatCount(basisOfDesign)}</td>
  </tr>`;
}

function sharePart(share: FirmShare): Html {
  const { projects, ours, brands, years } = share;
  if (!brands.some(({ relation }) => relation === 'ours')) return remark('No brands are listed.');
  if (projects === 0) return remark(explainNoShare(share));
  const shown = brands
    .filter(({ relation }, index) => relation === 'competitor' || index < ROOM.ownBrands)
    .slice(0, ROOM.brands);
  const figure = (label: string, count: number): Html =>
    html`<div class="entry">
      ${remark(label)}
      <p>
        <span class="figure">${formatOutOf(count, projects)}</span>
        ${formatPercent(count, projects)}
      </p>
    </div>`;
  const byYear = years
    .slice(-ROOM.years)
    .map(({ year, ...share }) => `${year}: ${formatOutOf(share.ours.named, share.projects)}`);
  return html`<div class="pair">
      ${figure('We are named', ours.named)} ${figure('We are basis of design', ours.basisOfDesign)}
    </div>
    <table>
      <tr class="quiet">
        <td style="width: 28%">Brand</td>
        <td style="width: 38%"></td>
        <td class="count">□ Named</td>
        <td class="count">■ Basis of design</td>
      </tr>
      ${shown.map((brand) => brandRow(brand, projects))}
    </table>
    ${rest(brands.length, shown.length)}
    <p><b>Named by year</b> ${joinFacts(...byYear)}</p>
    ${remark(formatBasis(share))}`;
}

function nextBidFirst(projects: CompanyProject[], today: string): CompanyProject[] {
  const dueOf = ({ stage, bidDate }: CompanyProject): string =>
    isHeadingToBid(stage) && bidDate && bidDate >= today ? bidDate : 'never';
  return [...projects].sort((a, b) => dueOf(a).localeCompare(dueOf(b)));
}

function projectRow(project: CompanyProject): Html {
  const { title, stage, bidDate } = project;
  return html`<tr>
    <th style="width: 40%">${title}</th>
    <td style="width: 18%">${formatTown(project)}</td>
    <td style="width: 26%">
      ${joinFacts(stageLabels[stage], isHeadingToBid(stage) && bidDate && `bids ${formatDate(bidDate)}`)}
    </td>
    <td class="count">${formatValueRange(project)}</td>
  </tr>`;
}

function contactEntry({ name, title, phone, email }: Contact): Html {
  return html`<div class="entry">
    <p><b>${name}</b> <span class="quiet">${title}</span></p>
    <p>${joinFacts(phone, email)}</p>
  </div>`;
}

function notesPart(notes: Note[]): Html {
  const shown = [...notes]
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
    .slice(0, ROOM.notes);
  const lines = Math.floor(ROOM.noteLines / shown.length);
  const entries = shown.map(({ body, updatedAt }) => {
    // In one piece, since a note's own line breaks are kept, and so would the template's be.
    const text = html`<b>${dayOf(updatedAt)}</b> ${body.trim().replace(/\n\s*/g, '\n')}`;
    return html`<div class="entry">
      <p class="note" style="-webkit-line-clamp: ${lines}">${text}</p>
    </div>`;
  });
  return html`${entries}${rest(notes.length, shown.length)}`;
}

/** The brief as it is printed: one page, however much there is to say. */
export function briefPage({ company, share, projects, notes, asOf }: Brief): string {
  const { name, type, phone, contacts, activeProjectCount } = company;
  const shown = projects && nextBidFirst(projects, calendarDateOf(asOf)).slice(0, ROOM.projects);
  const projectsPart =
    shown &&
    html`<table>
        ${shown.map(projectRow)}
      </table>
      ${rest(activeProjectCount, shown.length)}`;
  return html`${briefStyle}
    <article>
      ${remark(`Meeting brief · as of ${dayOf(asOf)}`)}
      <h1>${name}</h1>
      <p>${joinFacts(tradeLabels[type], formatAddress(company), phone)}</p>
      <section>
        <h2>Spec share</h2>
        ${share ? sharePart(share) : notLoaded}
      </section>
      <section>
        <h2>Active projects</h2>
        ${projectsPart ?? notLoaded}
      </section>
      <div class="pair">
        <section>
          <h2>Contacts</h2>
          ${contacts.slice(0, ROOM.contacts).map(contactEntry)}
          ${rest(contacts.length, ROOM.contacts)}
        </section>
        <section>
          <h2>My notes</h2>
          ${notes ? notesPart(notes) : notLoaded}
        </section>
      </div>
    </article>`.markup;
}
