const { default: DefaultSequencer } = require('@jest/test-sequencer');

function isAndroidRouteTest({ context, path }) {
  return context.config.displayName.name === 'android' && path.endsWith('routes.test.tsx');
}

/**
 * With an empty cache, workers that start on the same platform all transform the same modules. So one starts with
 * Android's route test, which would otherwise run last, and alone.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    return [...sortedTests.filter(isAndroidRouteTest), ...sortedTests.filter((test) => !isAndroidRouteTest(test))];
  }
};
