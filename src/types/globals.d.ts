// React Native provides `performance.now()` but does not declare it.
interface Performance {
  now(): number;
}

declare var performance: Performance;
