// Vitals are stored in kg, cm and °C, and typed and read in whichever units the scale shows.
import { msg } from './text.js';

const KG_PER_POUND = 0.45359237;
const CM_PER_INCH = 2.54;

// Unit symbols are the same in every language, so they are not in the catalog.
const withUnit = (amount, symbol) => `${amount} ${symbol}`;
const poundsAndOunces = (pounds, ounces) => `${withUnit(pounds, 'lb')} ${withUnit(ounces, 'oz')}`;

// From an extremely premature baby to a very large teenager.
export const VITALS = {
  weightKg: {
    label: msg('Weight'),
    unit: 'kg',
    min: 0.2,
    max: 300,
    example: poundsAndOunces(7, 9),
  },
  heightCm: { label: msg('Height'), unit: 'cm', min: 20, max: 230, example: withUnit(21.5, 'in') },
  tempC: { label: msg('Temperature'), unit: '°C', min: 25, max: 45, example: withUnit(101.3, 'F') },
};

const rounded = (value, places) => Number(value.toFixed(places));

const NUMBER = String.raw`(\d+ \d/[248]|\d/[248]|\d+[.,]?\d*|[.,]\d+)`;
const POUNDS = String.raw`(?:lbs?\.?|pounds?|#)`;
const OUNCES = String.raw`(?:oz\.?|ounces?)`;
const FEET = String.raw`(?:ft\.?|foot|feet|['’′])`;
const INCHES = String.raw`(?:in\.?|inch|inches|["”]|['’′]{2})`;
const DEGREES = '(?:°|deg|degrees)?';

const form = (...parts) => new RegExp(`^${parts.join(' ?')}$`);

const fromPounds = pounds => rounded(pounds * KG_PER_POUND, 2);
const fromInches = inches => rounded(inches * CM_PER_INCH, 1);
// A second decimal keeps 100.3 °F from reading back as 100.2.
const fromFahrenheit = degrees => rounded((degrees - 32) / 1.8, 2);

// Each way to write a vital, and how its numbers give the stored value. The first match counts.
const FORMS = {
  weightKg: [
    [form(NUMBER, '(?:kgs?|kilos?|kilograms?)?'), kg => kg],
    [form(String.raw`(\d+)[., ](\d{3})`, '(?:g|grams?)'), (kg, g) => rounded(kg + g / 1000, 3)],
    [form(NUMBER, '(?:g|grams?)'), grams => rounded(grams / 1000, 3)],
    [form(NUMBER, POUNDS), fromPounds],
    [form(NUMBER, OUNCES), ounces => fromPounds(ounces / 16)],
    [
      form(NUMBER, `${POUNDS},?`, NUMBER, `${OUNCES}?`),
      (pounds, ounces) => (ounces < 16 ? fromPounds(pounds + ounces / 16) : NaN),
    ],
  ],
  heightCm: [
    [form(NUMBER, '(?:cm)?'), cm => cm],
    [form(NUMBER, 'm'), meters => rounded(meters * 100, 1)],
    [form(NUMBER, INCHES), fromInches],
    [form(NUMBER, FEET), feet => fromInches(feet * 12)],
    [
      form(NUMBER, `${FEET},?`, NUMBER, `${INCHES}?`),
      (feet, inches) => (inches < 12 ? fromInches(feet * 12 + inches) : NaN),
    ],
  ],
  tempC: [
    [form(NUMBER, DEGREES, 'c'), degrees => degrees],
    [form(NUMBER, DEGREES, 'f'), fromFahrenheit],
    // A body's temperatures on the two scales are far apart, so the number tells which is meant.
    [form(NUMBER, DEGREES), degrees => (degrees > 70 ? fromFahrenheit(degrees) : degrees)],
  ],
};

function numberOf(written) {
  const [, whole = 0, numerator, denominator] = /^(?:(\d+) )?(\d)\/(\d)$/.exec(written) ?? [];
  return numerator ? Number(whole) + numerator / denominator : Number(written.replace(',', '.'));
}

const LONGEST_TYPED = 40;

// The stored value for what was typed, or undefined if it is no measurement of that vital.
export function readVital(name, typed) {
  if (typed.length > LONGEST_TYPED) return undefined;
  const text = typed
    .replace(/[¼½¾]/g, ' $&')
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace('⁄', '/')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  const [pattern, convert] = FORMS[name].find(([candidate]) => candidate.test(text)) ?? [];
  const value = pattern && convert(...pattern.exec(text).slice(1).map(numberOf));
  return value >= VITALS[name].min && value <= VITALS[name].max ? value : undefined;
}

// Babies are weighed in pounds and ounces, and older children in pounds.
const OUNCES_BELOW_POUNDS = 30;

function inPounds(kg) {
  const pounds = kg / KG_PER_POUND;
  if (pounds >= OUNCES_BELOW_POUNDS) return withUnit(rounded(pounds, 1), 'lb');
  const ounces = Math.round(pounds * 16);
  return poundsAndOunces(Math.floor(ounces / 16), ounces % 16);
}

const IN_US_UNITS = {
  weightKg: inPounds,
  heightCm: cm => withUnit(rounded(cm / CM_PER_INCH, 1), 'in'),
  tempC: degrees => `${rounded(degrees * 1.8 + 32, 1)} °F`,
};

export const formatVital = (name, value) =>
  `${name === 'tempC' ? rounded(value, 1) : value} ${VITALS[name].unit}`;

export const formatVitalInUsUnits = (name, value) => IN_US_UNITS[name](value);

// "3.43 kg (7 lb 9 oz)"
export const formatVitalBothWays = (name, value) =>
  `${formatVital(name, value)} (${formatVitalInUsUnits(name, value)})`;

// [age in months, lowest, highest]. They are set wide, to catch a slipped digit or a wrong unit,
// and are no growth reference.
const USUAL_RANGES = {
  weightKg: [
    [0, 1, 6.5],
    [3, 2.5, 10],
    [6, 4, 12.5],
    [12, 5.5, 15.5],
    [24, 7, 20],
    [60, 11, 35],
    [120, 18, 80],
    [168, 27, 130],
    [216, 35, 180],
  ],
  heightCm: [
    [0, 35, 60],
    [6, 50, 78],
    [12, 60, 87],
    [24, 70, 101],
    [60, 90, 130],
    [120, 112, 168],
    [168, 130, 195],
    [216, 138, 210],
  ],
  tempC: [[0, 34, 42]],
};

// Between two ages the limits are interpolated.
function isUsual(name, value, months) {
  const ranges = USUAL_RANGES[name];
  const younger = ranges.findLast(([age]) => age <= months) ?? ranges[0];
  const older = ranges.find(([age]) => age >= months) ?? ranges.at(-1);
  const share = older === younger ? 0 : (months - younger[0]) / (older[0] - younger[0]);
  const limit = column => younger[column] + share * (older[column] - younger[column]);
  return value >= limit(1) && value <= limit(2);
}

// The names of the vitals that are worth a second look for a child of this age.
export const implausibleVitals = (vitals, months) =>
  Object.keys(VITALS).filter(name => vitals[name] != null && !isUsual(name, vitals[name], months));
