/** In a test or between two saves, the embedded database lives too briefly to earn back what optimising its WebAssembly costs. */
export const QUICK_START = ['--no-wasm-dynamic-tiering', '--no-wasm-tier-up'];
