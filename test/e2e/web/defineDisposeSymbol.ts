// Jest's sandbox lacks Symbol.dispose before Node 24, and Playwright needs it to click inside a cross-origin frame.
// Import this file before Playwright.
Symbol.dispose ??= Symbol.for('nodejs.dispose');
