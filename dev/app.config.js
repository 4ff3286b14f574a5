// `expo start` has no entry option, so the dev entry has a project root of its own.
const { name, slug, scheme, version, platforms, experiments } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: [...platforms, 'web'],
  experiments: { reactCompiler: experiments.reactCompiler },
};
