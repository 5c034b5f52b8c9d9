const USES_ESM = ['@fastify/cookie', 'content-disposition', 'cookie', 'uuid'];

module.exports = {
  displayName: 'server',
  rootDir: '..',
  roots: ['<rootDir>/core', '<rootDir>/server'],
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${USES_ESM.join('|')})/)`,
  ],
};
