// Browsers have all of Intl.
