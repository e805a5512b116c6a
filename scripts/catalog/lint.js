// ESLint rules that keep all text for users in the catalog.
import { isCatalogCall, sentenceOf, valuesIn } from './calls.js';

// Where a string is for programs or programmers, whatever it looks like.
const TECHNICAL_NAMES =
  /^(\w*[cC]lassName|name|screen|eager|summary|description|id|role|key|fontFamily|Authorization|font|display)$/;
const TECHNICAL_CALLS =
  /^(Error|TypeError|RangeError|DatabaseDown|RegExp|require|twMerge|describe|meta|navigate|replace|popTo|raw|lit|ref|debug|info|warn|error|fatal|set|get|setHeader|removeHeader|vary|querySelector\w*|closest|matches|matchMedia|startsWith|endsWith|includes|format|parse|\w+Join\w*|select\w*|\w+From|update|updateTable|batchedInsert|insertInto|returning|where\w*|orderBy|on\w*|eb|using|from)$/;

// Where a string is shown, however short it is.
const SHOWN_NAMES =
  /^(aria-label|\w*[lL]abel|\w*[tT]itle|message|hint|placeholder|question|caption|headline)$/;

const CLASS_NAMES_OR_SQL = /^(font|text)-\w|^\w+\.\w+ as \w+$/;

const nameOf = node => node?.name?.name ?? node?.name ?? node?.property?.name ?? node?.value;

const PASSES_VALUE_ON = /^(Conditional|Logical|Array)Expression$|^JSXExpressionContainer$/;

// The property, attribute or call that the string ends up in.
function receiverOf(node) {
  let { parent } = node;
  while (PASSES_VALUE_ON.test(parent.type) || parent.type === 'TemplateLiteral') {
    parent = parent.parent;
  }
  return parent;
}

function isTechnical(receiver) {
  const { type, key, callee, operator } = receiver;
  if (type === 'Property') return TECHNICAL_NAMES.test(nameOf(key));
  if (type === 'JSXAttribute') return TECHNICAL_NAMES.test(nameOf(receiver));
  if (callee) return TECHNICAL_CALLS.test(nameOf(callee));
  if (type === 'BinaryExpression') return operator !== '+';
  return /^(Import|Export|TaggedTemplate|SwitchCase)/.test(type);
}

const isShown = receiver =>
  /^JSX(Element|Fragment)$/.test(receiver.type) ||
  SHOWN_NAMES.test(nameOf(receiver.key ?? (receiver.type === 'JSXAttribute' ? receiver : null)));

// A capitalized word, or a plain word beside a space. Class names and addresses have hyphens, colons
// or slashes inside their words.
function looksLikeProse(text) {
  if (/(^|\s)[A-Z][a-z']+($|[\s.,:?!…])/.test(text)) return true;
  return /(\s[a-z]{2,}\b|^[a-z]{2,}\s)/.test(text) && !/\w[-:/_=(][\w[]/.test(text);
}

const noLooseText = {
  create(context) {
    function check(node, text) {
      const receiver = receiverOf(node);
      if (!/[A-Za-z]{2}/.test(text) || isCatalogCall(receiver) || isTechnical(receiver)) return;
      if (CLASS_NAMES_OR_SQL.test(text)) return;
      if (receiver.key === node || /^(defaultValue_one|context)$/.test(nameOf(receiver.key)))
        return;
      if (isShown(receiver) || looksLikeProse(text)) {
        context.report({ node, message: 'Put text for users in the catalog, with t() or msg().' });
      }
    }
    return {
      JSXText: node => check(node, node.value),
      Literal: node => typeof node.value === 'string' && check(node, node.value),
      TemplateLiteral: node => check(node, node.quasis.map(({ value }) => value.raw).join('0')),
    };
  },
};

const isInFunction = node =>
  Boolean(node) && (/Function/.test(node.type) || isInFunction(node.parent));

const wholeSentences = {
  create: context => ({
    CallExpression(node) {
      if (!isCatalogCall(node)) return;
      const report = message => context.report({ node, message });
      if (node.callee.name === 't' && !isInFunction(node)) {
        report('The language is not known yet. Use msg() here, and t() where it is shown.');
      }
      if (/^(TemplateLiteral|BinaryExpression)$/.test(node.arguments[0]?.type)) {
        report('Write one whole sentence, with named values.');
      }
      const { key, given } = sentenceOf(node) ?? {};
      const missing = given && valuesIn(key).find(name => !given.includes(name));
      if (missing) report(`This sentence needs the value "${missing}".`);
    },
    Literal(node) {
      const isChosen = /^(Conditional|Logical)Expression$/.test(node.parent.type);
      if (typeof node.value === 'string' && isChosen && isCatalogCall(receiverOf(node))) {
        context.report({ node, message: 'Give each sentence a call of its own.' });
      }
    },
  }),
};

export const catalogPlugin = {
  rules: { 'no-loose-text': noLooseText, 'whole-sentences': wholeSentences },
};
