import { lazy } from 'react';

// The library's only entry point holds every chart type. The dynamic import keeps it out of the initial bundle.
export const LineChart = lazy(async () => {
  const charts = await import('react-native-gifted-charts');
  return { default: charts.LineChart };
});
