import { formatCount, roundToSignificantDigits } from '@/utils/formatQuantity';

/** Formats `capacityMah ÷ current` in whole minutes, hours or days, with at most two significant digits. */
export function formatRunTime(capacityMah: number, currentAmps: number): string {
  const hours = capacityMah / (currentAmps * 1000);
  const formatRounded = (count: number, unit: string): string =>
    `About ${formatCount(Math.max(1, Math.round(roundToSignificantDigits(count, 2))), unit)}`;

  if (hours < 2) return formatRounded(hours * 60, 'minute');
  return hours < 72 ? formatRounded(hours, 'hour') : formatRounded(hours / 24, 'day');
}
