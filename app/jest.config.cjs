const projectFor = (platform, folders) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: [`<rootDir>/src/${folders}/*.test.{ts,tsx}`],
  setupFiles: ['<rootDir>/jest.setup.js'],
});

module.exports = {
  projects: [projectFor('ios', '**'), projectFor('android', '{api,device}')],
  testTimeout: 120_000,
};
