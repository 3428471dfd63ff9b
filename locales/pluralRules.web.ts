// Browsers have Intl.PluralRules, so the web bundle leaves the polyfill out.
export {};
