import escapeHtml from 'escape-html';
import { formatPhone } from '../../../../rules/phone.js';
import { formatDate, formatTime } from '../../utils/dates';
import { i18n, t } from '../../utils/i18n';
import { restrictionsOf } from '../../utils/slotDisplay';
import { entriesOf, timeOffText } from './entries';
import { standingOf, topicOf } from './DayBookRow';

const COLUMNS_PER_PAGE = 6;

const STYLE = `@page { size: landscape; margin: 10mm }
  body, table { font: 8pt/1.25 sans-serif } h1 { font-size: 12pt }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  table + h1 { break-before: page } tr { break-inside: avoid }
  th, td { border: 1px solid #999; padding: 1mm; text-align: left; vertical-align: top; overflow-wrap: anywhere }
  tr > :first-child { width: 20mm; white-space: nowrap } p { margin: 0 } i { color: #555 }`;

const joined = parts => escapeHtml(parts.filter(Boolean).join(' · '));

function entryHtml({ slot, appointment }) {
  if (slot) return `<p><i>${joined([t('Free'), ...restrictionsOf(slot)])}</i></p>`;
  const { child, guardian } = appointment;
  const details = joined([standingOf(appointment)?.label, topicOf(appointment)]);
  const phone = joined([formatPhone(guardian.phone)]);
  return `<p><b>${escapeHtml(child.fullName)}</b></p><p>${details}</p><p>${phone}</p>`;
}

function tableHtml(columns, timezone) {
  const lists = columns.map(entriesOf);
  const starts = [...new Set(lists.flat().map(({ period }) => period[0]))].sort(
    (one, other) => one - other,
  );
  const heads = columns.map(
    column => `<th>${joined([column.doctor.fullName, timeOffText(column)])}</th>`,
  );
  const rows = starts.map(start => {
    const cells = lists.map(list =>
      list
        .filter(({ period }) => period[0] === start)
        .map(entryHtml)
        .join(''),
    );
    return `<tr><th>${formatTime(start, timezone)}</th>${cells.map(cell => `<td>${cell}</td>`).join('')}</tr>`;
  });
  return `<table><thead><tr><th>${escapeHtml(t('Time'))}</th>${heads.join('')}</tr></thead><tbody>${rows.join('')}</tbody></table>`;
}

// The day book as a document to print, with a number to phone for each visit.
export function printedDay({ date, timezone, items }, clinicName) {
  const heading = `<h1>${joined([clinicName, formatDate(date, 'fullDayAndYear')])}</h1>`;
  const pages = [];
  for (let from = 0; from < items.length; from += COLUMNS_PER_PAGE) {
    pages.push(heading + tableHtml(items.slice(from, from + COLUMNS_PER_PAGE), timezone));
  }
  return `<html lang="${escapeHtml(i18n.language)}"><meta charset="utf-8"><title>${escapeHtml(t('Schedule'))}</title><style>${STYLE}</style>${pages.join('')}`;
}
