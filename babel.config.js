module.exports = {
  presets: ['babel-preset-expo'],
  // music-metadata loads its parsers with import(), which Jest's CommonJS runtime does not support.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
