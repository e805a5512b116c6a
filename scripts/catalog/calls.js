// Reads the calls that put a sentence in the catalog: t(), msg() and schemaMsg().

export const isCatalogCall = node =>
  node?.type === 'CallExpression' && ['t', 'msg', 'schemaMsg'].includes(node.callee.name);

// "{{names, list}}" is "names".
export const valuesIn = sentence =>
  [...new Set([...sentence.matchAll(/{{(\w+)/g)].map(([, name]) => name))].sort();

// { key, one, context, given }, or null where the call passes on a message that was made elsewhere.
// `one` is the singular of a plural key. `given` names the values, or is null if they cannot be told.
export function sentenceOf({ arguments: [first, second] }) {
  if (typeof first?.value !== 'string') return null;
  const properties = second ? second.properties : [];
  const option = name => properties?.find(({ key }) => key?.name === name)?.value.value;
  const isReadable = properties?.every(({ key }) => key?.name);
  return {
    key: first.value,
    one: option('defaultValue_one'),
    context: option('context'),
    given: isReadable ? properties.map(({ key }) => key.name) : null,
  };
}
