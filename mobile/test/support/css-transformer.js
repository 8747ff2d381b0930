const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const path = require('node:path');

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Compiles global.css as NativeWind's Metro plugin does, so that `className` yields native styles in tests. */
module.exports = {
  // The output depends on the class names in every component, so it is valid for one test run only.
  getCacheKey(_source, _filePath, { transformerConfig }) {
    return createHash('md5').update(`${transformerConfig.platform} ${process.env.SCREEN_TEST_SERVER}`).digest('hex');
  },

  process(_source, filePath, { transformerConfig }) {
    const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', filePath], {
      cwd: path.dirname(filePath),
      env: { ...process.env, NATIVEWIND_OS: transformerConfig.platform },
      stdio: 'pipe',
    });
    const styleData = cssToReactNativeRuntime(css, { inlineRem: 16 });
    return {
      code: `require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styleData)});`,
    };
  },
};
