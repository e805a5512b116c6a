import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatClock } from './clinic-time.js';
import { fromSchema, msg, schemaMsg } from './text.js';
import { createTranslator } from './translator.js';

const { i18n, translate } = createTranslator();
i18n.addResourceBundle('es', 'translation', {
  'Note: {{first}} wrote to {{second}}.': 'Nota: {{first}} le escribió a {{second}}.',
  '{{count}} visits_one': '1 cita',
  '{{count}} visits_other': '{{count}} citas',
  '{{names, list}} are here.': '{{names, list}} están aquí.',
  'Leave at {{time}}.': 'Salga a las {{time}}.',
  Today: 'Hoy',
});

test('English is the key, and another language comes from its catalog', () => {
  const message = msg('Note: {{first}} wrote to {{second}}.', { first: 'Ana', second: 'Bo' });
  assert.equal(translate('en', message), 'Note: Ana wrote to Bo.');
  assert.equal(translate(null, message), 'Note: Ana wrote to Bo.');
  assert.equal(translate('es', message), 'Nota: Ana le escribió a Bo.');
});

test('numbers are written as in the United States', () => {
  assert.equal(translate('es', msg('{{total, number}}', { total: 100000.5 })), '100,000.5');
});

test('plurals and lists follow the language', () => {
  const visits = count => msg('{{count}} visits', { count, defaultValue_one: '1 visit' });
  const inBoth = message => ['en', 'es'].map(language => translate(language, message));
  assert.deepEqual(inBoth(visits(0)), ['0 visits', '0 citas']);
  assert.deepEqual(inBoth(visits(1)), ['1 visit', '1 cita']);
  assert.deepEqual(inBoth(msg('{{names, list}} are here.', { names: ['Ana', 'Bo', 'Isa'] })), [
    'Ana, Bo, and Isa are here.',
    'Ana, Bo e Isa están aquí.',
  ]);
});

test('a message inside another is worded too, but the same words from a user are not', () => {
  const values = { first: msg('Today'), second: 'Today' };
  const message = msg('Note: {{first}} wrote to {{second}}.', values);
  assert.equal(translate('es', message), 'Nota: Hoy le escribió a Today.');
  assert.equal(translate('es', 'Today'), 'Today');
});

test("what a user wrote is never read as the library's syntax", () => {
  const syntax = ['{{second}}', '{{- first}}', '$t(Today)', '$&', "$'", '$$', '{{', '}}', '<b>'];
  const typed = fc
    .array(fc.oneof(fc.constantFrom(...syntax), fc.string()))
    .map(parts => parts.join(''));
  const property = fc.property(typed, typed, (first, second) => {
    const message = msg('Note: {{first}} wrote to {{second}}.', { first, second });
    assert.equal(translate('en', message), `Note: ${first} wrote to ${second}.`);
    assert.equal(translate('es', message), `Nota: ${first} le escribió a ${second}.`);
  });
  fc.assert(property, { seed: 25 });
});

test('a time fits the Spanish sentence around it', () => {
  const leaveAt = time => translate('es', msg('Leave at {{time}}.', { time: formatClock(time) }));
  assert.equal(leaveAt('11:30'), 'Salga a las 11:30 a.m.');
  assert.equal(leaveAt('13:15'), 'Salga a la 1:15 p.m.');
  const typed = { first: 'a las 1:30 p.m... o 2 p.m..', second: 'M. R.' };
  assert.equal(
    translate('es', msg('Note: {{first}} wrote to {{second}}.', typed)),
    `Nota: ${typed.first} le escribió a M. R.`,
  );
});

test("a schema's message keeps its values", () => {
  const carried = schemaMsg('{{count}} visits', { count: 3 });
  assert.equal(translate('es', fromSchema(carried)), '3 citas');
});
