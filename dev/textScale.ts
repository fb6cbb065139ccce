import { typeScale, type TextMetrics } from '../theme/typography';

function createRule(
  sizeName: string,
  metrics: TextMetrics,
  textScale: number,
): string {
  const scale = Math.min(textScale, metrics.maxScale);
  const lineHeight = metrics.lineHeight
    ? `${metrics.lineHeight * scale}px`
    : 'normal';
  return `body .text-${sizeName} { font-size: ${metrics.fontSize * scale}px; line-height: ${lineHeight}; }`;
}

/** Imitates the phone's text size setting, which a browser does not report. */
export function applyTextScale(textScale: number): void {
  const style = document.createElement('style');
  style.textContent = Object.entries(typeScale)
    .map(([sizeName, metrics]) => createRule(sizeName, metrics, textScale))
    .join('\n');
  document.head.append(style);
}
