// V8 spends longer optimising PGlite's WebAssembly than a test spends running it. The soak, which
// runs for long enough, leaves V8 as a clinic has it.
export const NODE_FLAGS = process.env.SOAK
  ? []
  : ['--no-wasm-dynamic-tiering', '--no-wasm-tier-up'];
