import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const SERVER_SOURCE_DIRECTORY = `${import.meta.dirname}/server/src`;
const TEST_FILES = ['**/__tests__/**', '**/*.{test,spec}.{ts,tsx}', 'mobile/test/**', 'e2e/**'];

/** A server feature imports only features of earlier layers. */
const SERVER_FEATURE_LAYERS = [
  ['auth', 'system'],
  ['workspaces'],
  ['sso', 'notifications', 'attachments'],
  ['chat'],
  ['documents', 'tasks', 'mail', 'calendar'],
  ['signing', 'processes'],
  ['inbox', 'tracker', 'search', 'member-removal', 'notification-digest'],
  ['agents'],
  ['assistant'],
];

/** The code that decides what an agent or the assistant answers. Paths are relative to server/src. */
const AGENT_LOGIC = [
  'features/agents/{dates,finance,hr,legal,records}/**',
  'features/assistant/{answers,language}/**',
  'features/agents/{agent,create-finding,model-fallback,named-colleagues}.ts',
  'features/agents/{fold-words,select-attachment}.ts',
];

/** What AGENT_LOGIC may import besides itself. None of these approves, signs, sends or changes a record. */
const READ_ONLY_MODULES = [
  'features/agents/{agent-context,policies/policy-queries}.ts',
  'features/attachments/{attachment-queries,attachment-text}.ts',
  'features/calendar/event-queries.ts',
  'features/chat/{conversation-queries,message-queries,unread-counts}.ts',
  'features/documents/{document-access,document-queries,list-documents,routing-data,transitions/routing}.ts',
  'features/mail/{mail-queries,mailbox-queries}.ts',
  'features/processes/{process-queries,working-days,leave/leave-{queries,text},invoices/invoice-{keys,queries}}.ts',
  'features/signing/list-signature-tasks.ts',
  'features/tasks/{list-tasks,task-queries}.ts',
  'features/workspaces/member-queries.ts',
  'infrastructure/{clock,context,language-model,package-files,serialize-error,database/{database,pagination}}.ts',
  'infrastructure/{file-processing,full-text}/**',
];

const DEV_IMPORTS = {
  group: ['@paraph/dev', '@paraph/preview', '**/dev/**'],
  message: 'Product code never imports dev/.',
};
const NODE_ENV_SYNTAX = { selector: 'Identifier[name=NODE_ENV]', message: 'Product code has no NODE_ENV branch.' };

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function restrictFeatureImports(featureName, layerIndex) {
  const forbiddenNames = SERVER_FEATURE_LAYERS.slice(layerIndex)
    .flat()
    .filter((name) => name !== featureName);
  return restrictImports([`server/src/features/${featureName}/**`], {
    regex: `^#features/(${forbiddenNames.join('|')})/`,
    message: `${featureName} imports only features of earlier layers; it reaches a later one by enqueuing a job.`,
  });
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/expo-env.d.ts', 'mobile/{android,ios}', '**/test-results']),
  expoConfig,
  {
    settings: {
      react: { version: '19.2' },
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: { project: ['*/tsconfig.json', 'dev/preview/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@paraph/**', group: 'external' },
            { pattern: '{@/**,#*,#*/**}', patternOptions: { nocomment: true }, group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks imported names, without parsing every module a second time.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/no-floating-promises': 'error', 'no-restricted-syntax': ['error', NODE_ENV_SYNTAX] },
  },

  restrictImports(['{api-schema,mobile,server}/**']),
  restrictImports(['server/src/infrastructure/**'], {
    regex: '^#features',
    message: 'Infrastructure imports no feature.',
  }),
  SERVER_FEATURE_LAYERS.flatMap((names, layerIndex) => names.map((name) => restrictFeatureImports(name, layerIndex))),
  {
    files: AGENT_LOGIC.map((pattern) => `server/src/${pattern}`),
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: SERVER_SOURCE_DIRECTORY,
          zones: [
            {
              target: '**',
              from: '**',
              except: [`${SERVER_SOURCE_DIRECTORY}/{${[...AGENT_LOGIC, ...READ_ONLY_MODULES].join(',')}}`],
              message: 'Agents and the assistant import only READ_ONLY_MODULES; a user’s tap commits an action.',
            },
          ],
        },
      ],
    },
  },
  restrictImports(['mobile/lib/**'], {
    regex: '^(react|expo|nativewind|@react-native|@expo|@/(app|components|hooks|stores)/)',
    message: 'mobile/lib/ imports neither React nor React Native; pass the dependency as a parameter.',
  }),
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'mobile/constants/**', 'mobile/*.config.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        NODE_ENV_SYNTAX,
        { selector: 'Literal[value="web"]', message: 'What a browser lacks is a member of DeviceServices.' },
        { selector: 'Literal[value=/#[0-9a-f]{6}|rgba?\\(/i]', message: 'Use a colour token from constants/theme.' },
        {
          selector:
            'JSXOpeningElement[name.type=JSXMemberExpression] > JSXAttribute[name.name=className], JSXOpeningElement[name.name=/^(Image|Link|Svg|FlashList|MaterialIcons|SafeAreaView|BottomSheet|Keyboard|Gesture|Reanimated)/] > JSXAttribute[name.name=/className$/i]',
          message: 'A phone drops className on this component; style an inner View.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=View]:has(JSXAttribute[name.name=/^aria-(label|live)$/]):not(:has(JSXAttribute[name.name=/^(accessible|collapsable)$/]))',
          message: 'A phone flattens this View and loses its aria prop; set accessible or collapsable={false}.',
        },
      ],
    },
  },
  {
    files: ['**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message: 'The bundler swaps no file.' }] },
  },
);
