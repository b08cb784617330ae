// Browsers have their own plural rules, so the polyfill stays out of the web bundle.
export {};
