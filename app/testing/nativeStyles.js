// Under Jest, NativeWind leaves `className` alone. This compiles the classes as Metro does for a
// phone and turns them into styles, for the rest of the test file.
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';

export function applyNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  const options = { ...cssToReactNativeRuntimeOptions, inlineRem: 16 };
  StyleSheet.registerCompiled(cssToReactNativeRuntime(css, options));
}
