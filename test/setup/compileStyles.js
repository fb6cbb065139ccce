const { execFileSync } = require('node:child_process');

/** Writes build/styles/<platform>.css as NativeWind's Metro plugin would. */
module.exports = function compileStyles({ rootDir }) {
  for (const platform of ['ios', 'android']) {
    execFileSync(
      process.execPath,
      [
        require.resolve('tailwindcss/lib/cli.js'),
        '--input=global.css',
        `--output=build/styles/${platform}.css`,
        // Vendor prefixes are dropped on the phone, but each would log a warning.
        '--no-autoprefixer',
      ],
      {
        cwd: rootDir,
        env: {
          ...process.env,
          NATIVEWIND_OS: platform,
        },
        stdio: 'pipe',
      },
    );
  }
};
