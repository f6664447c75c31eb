// The same rules, with each import leading to its browser twin where it has one.
module.exports = {
  extends: './.dependency-cruiser.js',
  options: { enhancedResolveOptions: { extensions: ['.web.ts', '.web.tsx', '.ts', '.tsx', '.js'] } },
};
