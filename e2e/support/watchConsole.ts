import type { Page } from '@playwright/test';

/** Messages from the browser and from libraries, which the app cannot prevent. */
const IGNORED_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket (connection to|is closed)/,
  /props\.pointerEvents is deprecated/,
  /"(shadow|textShadow)\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /\[Reanimated\] Reduced motion setting/,
  /^Blocked aria-hidden on an element/,
];

/** Returns a list that receives each uncaught error, console error and console warning. */
export function watchConsole(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      problems.push(message.text().slice(0, 1000));
    }
  });
  return problems;
}
