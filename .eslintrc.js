module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true, node: true},
  parserOptions: {requireConfigFile: false},
  ignorePatterns: ['dist/', 'build/', 'test-results/', 'playwright-report/'],
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [{files: ['*.mts'], parser: '@typescript-eslint/parser'}],
};
