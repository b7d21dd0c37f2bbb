const { createHash } = require('node:crypto');
const { transformSync, version } = require('esbuild');

/** Jest transformer for the tests that need no React Native: it also turns ESM-only packages into CommonJS. */
module.exports = {
  getCacheKey: (source, path) => createHash('sha1').update(version).update(path).update(source).digest('hex'),
  process: (source, path) =>
    transformSync(source, {
      loader: path.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcefile: path,
      sourcemap: 'inline',
    }),
};
