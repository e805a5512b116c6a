import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { unstyledComponents, unusedParts } from './app/metro-web.js';
import { catalogPlugin } from './scripts/catalog/lint.js';

const tests = ['**/*.test.js'];

// What a browser has and Hermes, the phones' engine, has not.
const notInHermes = [
  'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'CallExpression[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
].map(selector => ({ selector, message: 'Hermes, which runs the app on phones, lacks this.' }));

const secondClock = {
  selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
  message: 'The one clock is Date.now().',
};

// A folder of the server imports only from those before it, so no circle can form.
const SERVER_LAYERS = [
  'database',
  'http',
  'realtime',
  'access',
  'users',
  'clinics',
  'files',
  'diagnoses',
  'mail',
  'appointments',
  'children',
  'queue',
  'follow',
  'schedule',
  'booking',
  'follow-ups',
  'numbers',
  'messages',
  'records',
  'calls',
  'invitations',
  'accounts',
  'guardians',
  'duplicates',
  'approvals',
  'imports',
  'admin',
  'export',
  'notifications',
  'backup',
  'demo',
  'testing',
];

for (const entry of readdirSync(new URL('server', import.meta.url), { withFileTypes: true })) {
  if (entry.isDirectory() && !SERVER_LAYERS.includes(entry.name)) {
    throw new Error(`Give server/${entry.name} its place in SERVER_LAYERS.`);
  }
}

const serverFolders = names => names.map(name => `./server/${name}`);
const allLayersBut = (...names) => SERVER_LAYERS.filter(name => !names.includes(name));

const serverLayers = SERVER_LAYERS.slice(0, -1).map((name, index) => ({
  target: `./server/${name}`,
  from: serverFolders(SERVER_LAYERS.slice(index + 1)),
  message: 'A folder imports only from those before it in SERVER_LAYERS.',
}));

const keyLiterals = [
  'Property[key.name="queryKey"] > ArrayExpression',
  'Property[key.name="invalidates"] > ArrayExpression > ArrayExpression',
  'CallExpression[callee.property.name=/^[gs]etQuery(Data|State)$/] > ArrayExpression:first-child',
  'CallExpression[callee.name="refetch"] > ArrayExpression',
].map(selector => ({ selector, message: 'Take the key from services/queryKeys.' }));

const oneWayImports = [
  ...serverLayers,
  {
    // `calls` relays the signals of a call, which are no news to anyone, and `backup` tells nobody.
    target: serverFolders(
      allLayersBut('realtime', 'mail', 'notifications', 'calls', 'backup', 'testing'),
    ),
    from: serverFolders(['realtime', 'mail']),
    message: 'Publish what happened: notifications decides who is told.',
  },
  { target: './rules', from: ['./server', './app'] },
  { target: './server', from: './app' },
  { target: './app', from: './server' },
  {
    target: ['./server/database', './server/http', './server/realtime'],
    from: './server',
    except: ['./database', './http', './realtime'],
    message: 'The base layers know no subject.',
  },
  { target: './app/src/services', from: './app/src', except: ['./services', './utils'] },
  {
    target: ['./app/src/hooks', './app/src/context'],
    from: ['./app/src/screens', './app/src/navigation'],
  },
  { target: './app/src/components', from: ['./app/src/screens', './app/src/navigation'] },
  {
    target: ['./app/src/screens', './app/src/components', './app/src/navigation'],
    from: './app/src/services',
    message: 'A screen reaches a service through a hook.',
  },
  { target: './app/src/utils', from: './app/src', except: ['./utils'] },
  { target: './app/src/theme', from: './app/src', except: ['./theme'] },
  {
    target: ['./app/src/hooks', './app/src/context'],
    from: './app/src/components',
    except: ['./common/confirm.js', './common/confirmDiscard.js'],
    message: 'A hook draws nothing, though it may ask a question.',
  },
  { target: ['./rules', './server', './app'], from: ['./bench', './e2e', './scripts', './test'] },
  {
    target: ['./server/*.js', './server/!(testing)/**/*.js', './app/src'],
    from: ['./server/testing', './app/testing'],
    message: 'Test support is not shipped.',
  },
];

// What only the server's operator reads stays in English, outside the catalog.
const forOperators = [
  'server/{backup,database,demo}/**',
  'server/{admin/rescue,calls/ice-servers,diagnoses/import,diagnoses/code-file,http/openapi}.js',
];

const NOT_ON_THE_WEB = 'The web build leaves this out. See app/metro-web.js.';

export default [
  { ignores: ['web/', 'data/', 'demo-data/', 'test-results/', 'app/{android,ios,dist,.expo}/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin, catalog: catalogPlugin },
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    ignores: tests,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: oneWayImports }],
    },
  },
  {
    ignores: ['app/src/**', 'rules/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // A clinic installs no development or app package.
    files: ['server/**', 'rules/**'],
    ignores: [...tests, 'server/testing/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: ['e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['server/**', 'rules/**'], rules: { 'no-restricted-syntax': ['error', secondClock] } },
  {
    files: ['app/src/**'],
    ignores: [...tests, '**/*.web.js'],
    rules: { 'no-restricted-syntax': ['error', ...notInHermes, ...keyLiterals] },
  },
  {
    files: ['rules/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': ['error', secondClock, ...notInHermes],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'A rule takes the time as an argument.' },
      ],
    },
  },
  {
    files: ['app/src/**', 'rules/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'date-fns',
              message: "Import from 'date-fns/format' and so on: Metro bundles all of an index.",
            },
            { name: '@expo/vector-icons', message: 'Use Icon: the index holds every icon font.' },
          ],
          patterns: Object.entries(unusedParts).map(([name, { names }]) => ({
            group: [name],
            importNamePattern: names,
            message: NOT_ON_THE_WEB,
          })),
        },
      ],
    },
  },
  {
    files: ['app/**'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals.browser,
        __DEV__: 'readonly',
        process: 'readonly',
        require: 'readonly',
      },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      ...reactHooks.configs.recommended.rules,
      'react/forbid-component-props': [
        'error',
        {
          forbid: [
            {
              propNamePattern: '*lassName',
              disallowedFor: unstyledComponents,
              message: NOT_ON_THE_WEB,
            },
          ],
        },
      ],
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/src/**', 'rules/**', 'server/*/**'],
    ignores: [...tests, 'server/testing/**', ...forOperators],
    rules: { 'catalog/no-loose-text': 'error', 'catalog/whole-sentences': 'error' },
  },
  {
    files: ['app/**/*.test.js', 'app/testing/**'],
    languageOptions: { globals: globals.jest },
  },
];
