module.exports = {
  testTimeout: 30_000,
  transform: { '\\.ts$': '@swc/jest' },
};
