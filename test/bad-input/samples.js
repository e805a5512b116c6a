import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { PASSWORD } from '../../server/testing/people.js';

// Valid-looking input for any schema. Its shape comes from the schema; a value that the shape
// cannot tell comes from the field's name.

export const shapeOf = schema => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

const BY_NAME = [
  [/^childId$/, ({ ids }) => ids.children[0]],
  [
    /^childIds$/,
    ({ ids }, pick, { minItems = 1 }) =>
      [...ids.children, ...ids.doubles].slice(0, pick([minItems, 2])),
  ],
  [/^intoChildId$/, ({ ids }) => ids.doubles[0]],
  [/^intoGuardianId$/, ({ ids }) => ids.registered[0]],
  [/doctorId$/i, ({ ids }) => ids.doctors[0]],
  [/^guardianId$/, ({ ids }) => ids.guardians[0]],
  [/^guardianIds$/, ({ ids }) => [ids.guardians[0], ids.registered[0]]],
  [/^clinicId$/, ({ ids }) => ids.clinics[0]],
  [/^conversationId$/, ({ ids }) => ids.conversations[0]],
  [/^appointmentId$/, ({ ids }) => ids.appointments[1]],
  [/^alongWith$/, ({ ids }, pick) => ids.appointments.slice(0, pick([0, 1, 2]))],
  [/Key$/, ({ ids }, pick) => pick(ids.files)],
  [/^token$/, ({ callToken }) => callToken],
  [/^email$/, ({ people }, pick) => pick([people.guardian.email, `${randomUUID()}@example.org`])],
  [/password$/i, () => PASSWORD],
  [/phone$/i, () => '(212) 555-0142'],
  [/^emergencyNumber$/, () => '911'],
  [/^(code|authenticatorCode)$/, () => '123456'],
  [/^privacyUrl$/, () => 'https://example.org/privacy'],
  [/^timezone$/, () => 'Asia/Tokyo'],
  [/dateOfBirth$/i, () => '2020-04-05'],
  [/^(date|from|until)$/, () => '2027-03-02'],
  [/^start$/, () => '09:00'],
  [/^end$/, () => '12:00'],
  [/^diagnosisCode$/, () => 'H66.90'],
  [/^(weightKg|heightCm|tempC)$/, () => 37],
  [/^(limit|before)$/, () => 2],
  [/^(unread|needsReply)$/, () => 'true'],
  [/^cursor$/, () => undefined],
  [/^q$/, () => 'riv'],
];

const BY_FORMAT = {
  uuid: randomUUID,
  date: () => '2027-03-02',
  'date-time': () => '2027-03-02T15:00:00Z',
};

// `pick` chooses from a list, by the seed. About half of the optional fields are filled in.
export function sampleOf(shape, scene, pick, name = '') {
  const named = BY_NAME.find(([pattern]) => pattern.test(name));
  if (named) return named[1](scene, pick, shape);
  const choices = (shape.anyOf ?? shape.oneOf)?.filter(({ type }) => type !== 'null');
  if (choices) return sampleOf(pick(choices), scene, pick, name);
  if (shape.enum) return pick(shape.enum);
  if ('const' in shape) return shape.const;
  if (shape.type === 'array') return [sampleOf(shape.items ?? {}, scene, pick)];
  if (shape.type === 'boolean') return pick([true, false]);
  if (['integer', 'number'].includes(shape.type)) return Math.max(1, shape.minimum ?? 1);
  if (shape.type !== 'object') return BY_FORMAT[shape.format]?.() ?? 'Wulan';
  return Object.fromEntries(
    Object.entries(shape.properties ?? {})
      .filter(([field]) => shape.required?.includes(field) || pick([true, false]))
      .map(([field, inner]) => [field, sampleOf(inner, scene, pick, field)]),
  );
}

// The path to every value in the input, each as a list of keys.
export function valuePathsIn(shape) {
  const inner = Object.entries({ ...shape.properties, ...(shape.items && { 0: shape.items }) });
  const places = [
    ...(shape.anyOf ?? shape.oneOf ?? []).flatMap(valuePathsIn),
    ...inner.flatMap(([key, part]) => [[key], ...valuePathsIn(part).map(rest => [key, ...rest])]),
  ];
  return [...new Map(places.map(place => [place.join(), place])).values()];
}

export function withValueAt([key, ...rest], value, input) {
  if (key === undefined) return value;
  const inner = withValueAt(rest, value, input?.[key]);
  return key === '0' ? [inner] : { ...input, [key]: inner };
}
