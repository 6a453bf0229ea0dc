import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_SOURCE = './frontend/src';
const toPaths = (parent, names) => names.map((name) => `${parent}/${name}`);

// Each zone reads: files in `target` may not import from `from`.
const IMPORT_ZONES = [
  { target: ['./frontend', './backend'], from: ['./dev', './test'] },
  { target: './backend', from: './frontend' },
  { target: './frontend', from: './backend', except: ['./domain'] },
  { target: './backend/domain', from: './backend', except: ['./domain', './node_modules'] },
  { target: './backend/services', from: toPaths('./backend', ['routes', 'controllers', 'jobs']) },
  { target: toPaths('./backend', ['controllers', 'jobs']), from: './backend/routes' },
  { target: APP_SOURCE, from: './frontend/app' },
  { target: toPaths(APP_SOURCE, ['components', 'context', 'hooks', 'utils']), from: `${APP_SOURCE}/screens` },
  {
    target: `${APP_SOURCE}/services`,
    from: toPaths(APP_SOURCE, ['screens', 'components', 'context', 'hooks']),
  },
];

const LATE_SIDE_EFFECT_IMPORT = {
  selector: 'ImportDeclaration[specifiers.length>0] ~ ImportDeclaration[specifiers.length=0]',
  message:
    "Expo's tree shaking drops a side-effect import that follows a named one. Import a function and call it.",
};

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '*/android', '*/ios', 'dev/.data', 'test-results']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
    settings: {
      'import/resolver': {
        node: { extensions: ['.js', '.jsx', '.ios.js'], preserveSymlinks: false },
        typescript: true,
      },
    },
  },
  {
    files: ['backend/**', 'dev/**', 'test/**', '*.js', '**/*.cjs'],
    ignores: ['backend/domain/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['frontend/**', 'backend/domain/**'],
    rules: { 'no-restricted-syntax': ['error', LATE_SIDE_EFFECT_IMPORT] },
  },
  {
    files: ['frontend/app/**', 'frontend/src/{screens,components,context,hooks}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?firebase', message: 'Reach Firebase through a service.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        LATE_SIDE_EFFECT_IMPORT,
        { selector: 'Literal[value=/^(#[0-9a-f]{6}|rgba?\\()/i]', message: 'Take colours from the theme.' },
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
          message: 'React Native renders a string only inside Text.',
        },
      ],
    },
  },
]);
