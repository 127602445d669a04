import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

export default defineConfig(
    globalIgnores(['**/dist', 'data', 'data-demo', 'frontend/android', 'frontend/ios', '**/.expo']),
    js.configs.recommended,
    typescript.configs.recommended,
    {
        languageOptions: { globals: globals.node },
        rules: {
            eqeqeq: ['error', 'smart'],
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
        },
    },
    {
        files: ['frontend/**/*.{ts,tsx}'],
        ignores: ['frontend/__tests__/**'],
        plugins: { 'react-hooks': reactHooks },
        rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
    },
    {
        files: ['frontend/{app,screens,components}/**/*.{ts,tsx}'],
        rules: {
            'no-restricted-syntax': [
                'error',
                { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in the palette.' },
                { selector: 'JSXText[value=/[a-z]{2}/i]', message: 'Texts live in locales/.' },
                { selector: "[property.name='call'][object.property.name='api']", message: 'Write with useWrite.' },
            ],
        },
    },
    {
        // Jest's module mocks and Expo's config plugins load with require().
        files: ['frontend/__tests__/**', 'frontend/**/*.js'],
        languageOptions: { globals: globals.jest },
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
);
