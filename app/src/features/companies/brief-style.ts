import { html } from '../../ui/html';
import { paperColors as paper } from '../../ui/theme';

// Every line is cut to a fixed height, so that the fullest brief fits on Letter and on A4.
export const briefStyle = html`<style>
  article {
    font:
      9.5pt/13pt SourceSans,
      system-ui,
      sans-serif;
    color: ${paper.ink};
  }
  article * {
    margin: 0;
    min-width: 0;
    box-sizing: border-box;
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
  }
  h1,
  .figure {
    font:
      19pt/24pt SourceSerifSemiBold,
      Georgia,
      serif;
  }
  h2,
  b,
  th {
    font-family: SourceSansSemiBold, system-ui, sans-serif;
    font-weight: 600;
    font-synthesis: none;
  }
  h2 {
    margin-top: 12pt;
    font-size: 8pt;
    letter-spacing: 0.6pt;
    text-transform: uppercase;
    border-bottom: 1pt solid;
  }
  h1,
  p,
  th,
  td {
    overflow: hidden;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
  table {
    width: 100%;
    table-layout: fixed;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 1.5pt 6pt 1.5pt 0;
    text-align: left;
    border-bottom: 0.5pt solid ${paper.rule};
  }
  section > p {
    padding-top: 2pt;
  }
  .quiet {
    color: ${paper.quietInk};
  }
  .count {
    text-align: right;
  }
  .pair {
    display: flex;
    gap: 18pt;
  }
  .pair > * {
    flex: 1;
  }
  .figure {
    margin-right: 4pt;
  }
  .entry {
    padding: 2pt 0;
    border-bottom: 0.5pt solid ${paper.rule};
  }
  .note {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    white-space: pre-line;
    overflow-wrap: anywhere;
  }
  .bar {
    position: relative;
    height: 7pt;
    color: ${paper.quietInk};
    background: ${paper.wash};
  }
  .bar.ours {
    color: ${paper.good};
  }
  .bar i {
    position: absolute;
    height: 100%;
    border: 0.75pt solid;
    background: ${paper.ground};
  }
  .bar i + i {
    background: currentColor;
  }
</style>`;
