/** Source maps name each file from the root of the repository. */
const ENTRY = '/mobile/index.ts';
const NOT_FOR_RELEASE = /^\/(dev|test|server|\w+\/test)\/|^\/(core|mobile)\/src\/.*\.test\.tsx?$/;

/** The files of a bundle that must not ship. */
export function strayFiles(sources: string[]): string[] {
  // Were the paths written another way, nothing would match and every bundle would pass.
  if (!sources.includes(ENTRY)) throw new Error(`The source map does not list ${ENTRY}.`);
  return sources.filter((source) => NOT_FOR_RELEASE.test(source));
}
