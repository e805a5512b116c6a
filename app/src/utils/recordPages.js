// Records as pages to print. The `markup` tag escapes every value, so users' text stays text.
import escapeHtml from 'escape-html';
import { formatPhone } from '../../../rules/phone.js';
import { formatVitalBothWays, VITALS } from '../../../rules/vitals.js';
import { formatDate } from './dates';
import { i18n, t } from './i18n';
import {
  formatAmendment,
  formatAuthorship,
  formatDiagnosis,
  formatRecordDate,
  KIND_DISPLAY,
} from './recordDisplay';

const textOf = value =>
  Array.isArray(value) ? value.map(textOf).join('') : (value?.markup ?? escapeHtml(value || ''));

const markup = (parts, ...values) => ({
  markup: String.raw({ raw: parts }, ...values.map(textOf)),
});

const STYLE = markup`<style>
  @page { margin: 18mm; }
  body, table { font: 11pt/1.45 sans-serif; color: #000; overflow-wrap: break-word; }
  header { border-bottom: 1px solid; padding-bottom: 6pt; }
  h1 { font-size: 18pt; margin: 14pt 0 6pt; }
  table { border-collapse: collapse; width: 100%; margin: 10pt 0; }
  th, td { text-align: start; vertical-align: top; padding: 3pt 12pt 3pt 0; }
  th[scope='row'] { width: 22%; }
  .doses td, .doses th { border-bottom: 1px solid #999; }
  .date { white-space: nowrap; }
  .note { white-space: pre-wrap; }
  tr, img { break-inside: avoid; }
  img { max-width: 100%; max-height: 170mm; }
  img.sheet { display: block; break-before: page; margin: auto; max-height: 235mm; }
</style>`;

function letterhead(records) {
  const clinics = records.map(({ clinic }) => clinic).filter(Boolean);
  const lines = [...new Map(clinics.map(clinic => [clinic.id, clinic])).values()].map(
    ({ name, address, phone }) =>
      markup`<div><b>${name}</b> ${[address, formatPhone(phone)].filter(Boolean).join(' · ')}</div>`,
  );
  return lines.length > 0 && markup`<header>${lines}</header>`;
}

function factsTable(child, more = []) {
  const facts = [
    [t('Child'), child.fullName],
    [t('Date of birth'), formatDate(child.dateOfBirth)],
    ...more,
  ];
  const rows = facts
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        markup`<tr><th scope="row">${label}</th><td dir="auto">${value}</td></tr>`,
    );
  return markup`<table>${rows}</table>`;
}

const page = (title, records, content) =>
  markup`<!doctype html><html lang="${i18n.language}"><head><meta charset="utf-8" /><title>${title}</title>${STYLE}</head>
<body>${letterhead(records)}<h1 dir="auto">${title}</h1>${content}</body></html>`.markup;

const note = text => text && markup`<div class="note" dir="auto">${text}</div>`;

// `photo` goes under the facts, and each of `sheets` gets a page of its own. All are data URIs.
export function recordPage(record, child, { photo, sheets = [] } = {}) {
  const vitals = Object.entries(VITALS).map(([name, { label }]) => [
    t(label),
    record.vitals?.[name] && formatVitalBothWays(name, record.vitals[name]),
  ]);
  const facts = factsTable(child, [
    [t('Type'), t(KIND_DISPLAY[record.kind].label)],
    [t('Date'), formatRecordDate(record)],
    [t('Diagnosis'), formatDiagnosis(record)],
    ...vitals,
    [t('Confidential'), record.keptFromFamily && t('This entry is kept from the family.')],
  ]);
  const byline = [formatAuthorship(record), formatAmendment(record)].filter(Boolean).join(' · ');
  const picture = photo && markup`<p><img src="${photo}" alt="${t('The attached photo')}" /></p>`;
  const cover = markup`${facts}${note(record.body)}${picture}<p>${byline}</p>`;
  const attached = sheets.map(
    (sheet, index) =>
      markup`<img class="sheet" src="${sheet}" alt="${t('Page {{number}}', { number: index + 1 })}" />`,
  );
  return page(record.title, [record], markup`${cover}${attached}`);
}

// The page is for the family to hand on, so it leaves out kept entries even when a doctor prints.
export function vaccinationsPage(records, child) {
  const doses = records.filter(record => !record.keptFromFamily).reverse();
  const rows = doses.map(
    dose => markup`<tr><td class="date">${formatRecordDate(dose)}</td>
<td dir="auto"><b>${dose.title}</b>${note(dose.body)}</td>
<td>${dose.authorName}<br />${dose.clinic?.name}</td></tr>`,
  );
  const table = markup`<table class="doses">
<thead><tr><th>${t('Date')}</th><th>${t('Vaccine')}</th><th>${t('Recorded by')}</th></tr></thead>
<tbody>${rows}</tbody></table>`;
  return page(t('Vaccinations'), doses, markup`${factsTable(child)}${table}`);
}
